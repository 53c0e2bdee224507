@import 'tailwindcss' source('..');
@config '../../tailwind.config.ts';

@layer base {
  * {
    @apply border-line;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-action;
  }

  button:enabled,
  summary {
    @apply cursor-pointer;
  }

  textarea:focus-visible,
  input:not([type='radio'], [type='checkbox']):focus-visible {
    @apply -outline-offset-2;
  }

  input {
    @apply accent-action;
  }
}

@utility label {
  @apply text-xs font-bold tracking-widest uppercase;
}

/* A border cannot follow a clip path, so two stacked layers draw the outline and the fill. */
@utility panel {
  @apply relative isolate;
  --cut: theme('spacing.cut');

  &::before,
  &::after {
    @apply absolute -z-10;
    content: '';
    clip-path: polygon(
      var(--cut) 0,
      100% 0,
      100% calc(100% - var(--cut)),
      calc(100% - var(--cut)) 100%,
      0 100%,
      0 var(--cut)
    );
  }

  &::before {
    @apply inset-0 bg-line;
  }

  &::after {
    @apply inset-px bg-panel;
  }
}

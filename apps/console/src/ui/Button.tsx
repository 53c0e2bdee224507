import { LoaderCircle } from 'lucide-react';
import type { ComponentProps } from 'react';

const LEANING_CLASSES = '-skew-x-button border px-5 font-display text-lg tracking-widest';

const VARIANT_CLASSES = {
  primary: `${LEANING_CLASSES} border-action bg-action text-page enabled:hover:brightness-110`,
  danger: `${LEANING_CLASSES} border-down bg-down text-page enabled:hover:brightness-110`,
  outline: `${LEANING_CLASSES} border-action text-action enabled:hover:bg-action/10`,
  dangerOutline: `${LEANING_CLASSES} border-down text-down enabled:hover:bg-down/10`,
  text: 'label px-3 text-action enabled:hover:bg-action/10',
};

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANT_CLASSES;
  isBusy?: boolean;
}

export function Button({ variant = 'primary', isBusy, disabled, children, ...props }: ButtonProps) {
  return (
    <button
      type="button"
      disabled={disabled || isBusy}
      className={`inline-flex min-h-target items-center justify-center gap-2 whitespace-nowrap transition enabled:active:opacity-70 disabled:opacity-40 ${VARIANT_CLASSES[variant]}`}
      {...props}
    >
      {isBusy && <LoaderCircle size={16} className="motion-safe:animate-spin" />}
      {children}
    </button>
  );
}

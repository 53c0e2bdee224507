import { colors, durationsMs, shape } from '@jabstep/design-tokens';
import type { Config } from 'tailwindcss';

export default {
  theme: {
    colors,
    fontFamily: {
      sans: 'var(--font-oxanium), sans-serif',
      display: 'var(--font-bebas-neue), sans-serif',
      score: 'var(--font-montserrat), sans-serif',
      mono: 'ui-monospace, monospace',
    },
    extend: {
      spacing: { cut: `${shape.cornerCut}px`, target: `${shape.minTouchTarget}px` },
      borderWidth: { rail: `${shape.railWidth}px` },
      skew: { button: `${shape.buttonSkewDegrees}deg`, tag: `${shape.tagSkewDegrees}deg` },
      transitionDuration: { DEFAULT: `${durationsMs.row}ms` },
    },
  },
} satisfies Config;

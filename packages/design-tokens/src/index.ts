export const colors = {
  page: '#06070B',
  panel: '#0D121C',
  raised: '#151C2B',
  line: '#273044',
  ink: '#F3F6FC',
  dim: '#A3AFC8',
  action: '#1FE3F2',
  actionLine: '#14707A',
  water: '#0B2030',
  win: '#FFC53D',
  ball: '#FF8A3D',
  up: '#3DDC97',
  down: '#FF7A7A',
  bronze: '#D9904F',
  silver: '#CBD5E6',
  violet: '#C9A2FF',
} as const;

export type ColorName = keyof typeof colors;

/** Returns a token color as `#RRGGBBAA`. `opacity` ranges from 0 to 1. */
export function applyOpacity(colorName: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${colors[colorName]}${alpha.toString(16).padStart(2, '0')}`;
}

/** Backgrounds for avatars without a photo. `ink` text meets WCAG AA on each fill. */
export const avatarPalettes = [
  { fill: '#4A2A1A', border: '#A35E33' },
  { fill: '#431B4B', border: '#8F3DA1' },
  { fill: '#1C4A2A', border: '#3C9E5B' },
  { fill: '#4A421B', border: '#A08F39' },
  { fill: '#1B3A4B', border: '#3A7FA1' },
  { fill: '#4B1B29', border: '#A13D5A' },
] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const fontFamilies = {
  display: 'BebasNeue_400Regular',
  score: 'Montserrat_900Black_Italic',
  body: 'Oxanium_500Medium',
  bold: 'Oxanium_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.display, fontSize: 26, lineHeight: 32, letterSpacing: 6 },
  heading: { fontFamily: fontFamilies.display, fontSize: 28, lineHeight: 34, letterSpacing: 1.5 },
  button: { fontFamily: fontFamilies.display, fontSize: 24, lineHeight: 30, letterSpacing: 2 },
  buttonSmall: {
    fontFamily: fontFamilies.display,
    fontSize: 18,
    lineHeight: 22,
    letterSpacing: 1.5,
  },
  // The padding keeps phones from clipping the overhang of the last italic digit.
  scoreLarge: {
    fontFamily: fontFamilies.score,
    fontSize: 60,
    lineHeight: 68,
    letterSpacing: -2,
    paddingRight: 8,
  },
  scoreMedium: {
    fontFamily: fontFamilies.score,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -1,
    paddingRight: 4,
  },
  scoreSmall: {
    fontFamily: fontFamilies.score,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.5,
    paddingRight: 3,
  },
  stat: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  key: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.body, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export type TypographyName = keyof typeof typography;

export const shape = {
  cornerCut: 12,
  buttonSkewDegrees: 10,
  tagSkewDegrees: 14,
  railWidth: 3,
  minTouchTarget: 44,
} as const;

export const durationsMs = { row: 140, counter: 300 } as const;

/** The brand mark: a leaning J that has just released the ball. */
export const logoSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
<path d="M57 41H79L70 80L54 94H24L15 83L18 69H37L35.5 77H49Z" fill="${colors.action}"/>
<path d="M24 41H50L48.6 47H22.6ZM33 53H47.3L45.9 59H31.6Z" fill="${colors.actionLine}"/>
<circle cx="72" cy="21" r="15" fill="${colors.ball}"/>
<path d="M57 18L87 24M75 6L69 36M64 8Q70 20 59 30M85 12Q74 22 80 34" fill="none" stroke="${colors.page}" stroke-width="1.8"/>
</svg>`;

import { expect, test } from 'vitest';
import { avatarPalettes, colors } from './index';

const TEXT_COLORS = [
  'ink',
  'dim',
  'action',
  'win',
  'ball',
  'up',
  'down',
  'bronze',
  'silver',
  'violet',
];

function calculateLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ...TEXT_COLORS.map((name) => [colors[name], colors.raised]),
  ...avatarPalettes.map(({ fill }) => [colors.ink, fill]),
])('%s on %s meets WCAG AA', (foreground, background) => {
  expect(
    (calculateLuminance(foreground) + 0.05) / (calculateLuminance(background) + 0.05),
  ).toBeGreaterThanOrEqual(4.5);
});

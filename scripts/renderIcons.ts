import { colors, logoSvg } from '@jabstep/design-tokens';
import sharp from 'sharp';
import { resolveFromRoot } from './lib/paths';

const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

// Android crops an adaptive icon to its central 61%. The App Store rejects transparency.
const ICONS = [
  { fileName: 'icon.png', size: 1024, logoSize: 760, isOpaque: true },
  { fileName: 'adaptive-icon.png', size: 1024, logoSize: 560, isOpaque: false },
  { fileName: 'favicon.png', size: 64, logoSize: 56, isOpaque: true },
];

for (const { fileName, size, logoSize, isOpaque } of ICONS) {
  const margin = (size - logoSize) / 2;
  const paddedLogo = await sharp(Buffer.from(logoSvg))
    .resize(logoSize)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: TRANSPARENT })
    .toBuffer();
  await sharp(paddedLogo)
    .flatten(isOpaque && { background: colors.page })
    .toFile(resolveFromRoot('apps/native/assets', fileName));
}

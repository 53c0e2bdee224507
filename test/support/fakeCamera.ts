import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { findControl, test as browserTest } from './browser';
import { getLaunchOptions } from './chromium';

const FRAME = { width: 640, height: 480 };

async function writeOneFrameVideo(path, png) {
  const paddedImage = await sharp(png)
    .extend({ top: 24, right: 24, bottom: 24, left: 24, background: 'white' })
    .toBuffer();
  const luma = await sharp(paddedImage)
    .resize({ ...FRAME, fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const neutralChroma = Buffer.alloc(luma.length / 2, 128);
  await writeFile(path, [
    `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420\nFRAME\n`,
    luma,
    neutralChroma,
  ]);
}

export function photographCode(page, label) {
  return findControl(page, label).screenshot();
}

export const test = browserTest.extend({
  /** Like `openApp`, in a browser whose camera shows the image `png`. */
  async openAppWithCamera({ openApp }, provide, testInfo) {
    const videoPath = testInfo.outputPath('camera.y4m');
    const customBrowser = await chromium.launch(
      getLaunchOptions([
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ]),
    );
    await provide(async (actor, png) => {
      await writeOneFrameVideo(videoPath, png);
      return openApp(actor, { customBrowser, permissions: ['camera'] });
    });
    await customBrowser.close();
  },
});

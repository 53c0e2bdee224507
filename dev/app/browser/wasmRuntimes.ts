import { prepareZXingModule } from 'barcode-detector';

declare const CanvasKitInit: (options: {
  locateFile: (file: string) => string;
}) => Promise<unknown>;

function locateFile(file: string): string {
  return `/${file}`;
}

function loadScript(src: string): Promise<unknown> {
  return new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror })),
  );
}

/** CanvasKit loads through a script tag because Skia's `LoadSkiaWeb` breaks the iOS dev bundle. */
export async function loadWasmRuntimes(): Promise<void> {
  prepareZXingModule({ overrides: { locateFile } });
  await loadScript(locateFile('canvaskit.js'));
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit({ locateFile }) });
}

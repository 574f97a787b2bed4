import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or the first on the PATH. With neither, Playwright uses a browser of its own. */
function findChromium() {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

/** The webcam plays `webcamFile`, an mjpeg file, or else Chromium's test pattern. */
export function chromiumLaunchOptions(webcamFile = '') {
  return {
    executablePath: findChromium(),
    args: [
      // Skia needs WebGL, also on a machine with no GPU.
      '--enable-unsafe-swiftshader',
      '--use-fake-device-for-media-stream',
      ...(webcamFile ? [`--use-file-for-fake-video-capture=${webcamFile}`] : []),
    ],
  };
}

import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from '../src/__tests__/browser/support/chromium';

const port = Number(process.env.WEB_PORT ?? 8199);
const exportDir = process.env.WEB_EXPORT_DIR ?? 'dist';

export default defineConfig({
  testDir: '../src/__tests__/browser',
  testMatch: '*.spec.ts',
  outputDir: `../test-results/${port}`,
  tsconfig: '../tsconfig.json',
  // The model needs a core to itself to keep up with a video.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: {
    command: 'node scripts/serve-export.mjs',
    cwd: '..',
    env: { WEB_PORT: String(port), WEB_EXPORT_DIR: exportDir },
    url: `http://127.0.0.1:${port}`,
  },
});

import { defineConfig } from '@playwright/test';

import browserTests from './playwright.config';

export default defineConfig({
  ...browserTests,
  testMatch: 'screenshots.script.ts',
  use: { ...browserTests.use, deviceScaleFactor: 2, reducedMotion: 'reduce' },
});

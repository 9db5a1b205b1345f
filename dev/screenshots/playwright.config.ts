import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

export default defineConfig({
  ...testConfig,
  testDir: '.',
  outputDir: '../../test-results',
  reporter: 'dot',
  projects: VIEWPORTS.flatMap((viewport) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});

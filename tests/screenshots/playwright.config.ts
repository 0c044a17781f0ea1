import { defineConfig } from '@playwright/test';

import base from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  use: { ...base.use, deviceScaleFactor: 1.5 },
});

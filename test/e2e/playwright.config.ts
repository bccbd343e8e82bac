import { defineConfig } from '@playwright/test';
import { findChromium } from '../../dev/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 5199);

export default defineConfig({
  testMatch: '*.e2e.ts',
  outputDir: '../../build/e2e',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  fullyParallel: true,
  projects: [{ name: 'e2e' }, { name: 'screenshots', testDir: 'screens' }],
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    cwd: '../..',
    port,
    reuseExistingServer: !process.env.CI,
  },
});

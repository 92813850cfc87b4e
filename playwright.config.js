import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './e2e/support/browserOptions';

const PORT = 4173;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --maxage 3600 --quiet`, port: PORT },
});

import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4817;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path)
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  return path;
}

export default defineConfig({
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'es-ES',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: 'preview.ts', timeout: 0 },
  ],
  webServer: {
    command: `sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT,
  },
});

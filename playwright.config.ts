import {execSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';

const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 4180);
/** `E2E_SERVER_ADDRESS` selects a server that is already running. */
const SERVER_ADDRESS = process.env.E2E_SERVER_ADDRESS ?? '127.0.0.1:8180';
const SERVER_BUILD_TIMEOUT_MS = 40 * 60_000;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///');
databaseUrl.pathname = '/champa_e2e';

const server = {
  command: 'npm run server',
  env: {
    BIND_ADDRESS: SERVER_ADDRESS,
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: 'target/e2e-media',
  },
  url: `http://${SERVER_ADDRESS}/health`,
  timeout: SERVER_BUILD_TIMEOUT_MS,
};

const preview = {
  command: `vite build dev --logLevel error && vite preview dev --port ${PREVIEW_PORT} --strictPort`,
  env: {BIND_ADDRESS: SERVER_ADDRESS},
  url: `http://127.0.0.1:${PREVIEW_PORT}`,
  timeout: 300_000,
};

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  projects: [
    {name: 'tests', testIgnore: 'screenshots.spec.ts'},
    {name: 'screenshots', testMatch: 'screenshots.spec.ts'},
  ],
  forbidOnly: Boolean(process.env.CI),
  globalSetup: './e2e/support/waitForServer.ts',
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  webServer: process.env.E2E_SERVER_ADDRESS ? [preview] : [server, preview],
  use: {
    actionTimeout: 20_000,
    baseURL: preview.url,
    // Vite would compress the whole preview again for each test.
    extraHTTPHeaders: {'Accept-Encoding': 'identity'},
    locale: 'en-GB',
    timezoneId: 'Asia/Vientiane',
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
    launchOptions: {
      // The fake camera shows menu.jpg through a link, because Chromium selects the format by extension.
      args: [
        '--use-fake-device-for-media-stream',
        '--use-file-for-fake-video-capture=e2e/fixtures/menu.mjpeg',
      ],
      executablePath:
        process.env.CHROMIUM_PATH ??
        execSync('command -v chromium', {encoding: 'utf8'}).trim(),
    },
  },
});

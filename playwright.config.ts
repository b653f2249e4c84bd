import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import type {DevConfig} from './dev/web/dev-config';
import {getChromiumOptions} from './test/e2e/support/chromium';
import {
  EMULATOR_HOST,
  getEmulatorAppSettings,
  getMailUrl,
  getWebPort,
} from './test/emulator/config';

const webPort = process.env.LACINOTA_WEB_PORT ?? getWebPort();
const baseURL = `http://${EMULATOR_HOST}:${webPort}`;
const devConfig: DevConfig = {
  settings: getEmulatorAppSettings(),
  dataSetId: 'journeys',
  mailUrl: getMailUrl(),
};

// Workers run the app's services, whose `import()` calls Playwright's compiler
// cannot load in a CommonJS package. They leave src/ and dev/ to tsx.
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --import tsx`;
const isWorker = process.env.TEST_WORKER_INDEX !== undefined;

export default defineConfig({
  testDir: 'test/e2e',
  build: {external: isWorker ? [`${__dirname}/{src,dev}/**`] : []},
  fullyParallel: true,
  workers: availableParallelism() >= 4 ? 3 : 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: {width: 360, height: 740},
    timezoneId: 'Asia/Jakarta',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: `npx vite build --logLevel error && npx vite preview --host ${EMULATOR_HOST} --port ${webPort} --strictPort`,
    url: baseURL,
    env: {NODE_OPTIONS: '', VITE_DEV_CONFIG: JSON.stringify(devConfig)},
    timeout: 300_000,
  },
});

import { execSync } from 'node:child_process';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { getMorningTimeZone } from './test/e2e/support/timeZone';
import { API_URL, WEB_URL } from './test/e2e/support/urls';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || true').toString().trim();

type WebServer = Exclude<PlaywrightTestConfig['webServer'], unknown[] | undefined>;

/** Runs the npm script exportScript against API_URL, then serves its outputDirectory. */
export function createWebServer(exportScript: string, outputDirectory: string): WebServer {
  return {
    command: `npm run ${exportScript} && npx serve ${outputDirectory} --single --no-clipboard --no-request-logging --listen tcp://${new URL(WEB_URL).host}`,
    url: WEB_URL,
    env: { EXPO_PUBLIC_API_URL: API_URL, NO_UPDATE_CHECK: '1' },
    timeout: 900_000,
  };
}

const testServers = [
  {
    command: `poetry -C server run python -m dev --host 127.0.0.1 --port ${new URL(API_URL).port} --temporary-database`,
    url: `${API_URL}/health`,
    env: { WEB_APP_URL: WEB_URL } as Record<string, string>,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 } as const,
  },
  createWebServer('export:dev', 'dev/dist/web'),
];

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Perth',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    // Without a Chromium on PATH, Playwright uses its own download.
    launchOptions: { executablePath: chromiumPath || undefined },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { timezoneId: getMorningTimeZone(new Date()) } },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
  ],
  webServer: process.env.E2E_WEB_URL ? [] : testServers,
});

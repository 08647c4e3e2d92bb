import { defineConfig } from '@playwright/test';

import {
    API_PORT,
    API_URL,
    PREVIEW_PORT,
    PREVIEW_URL,
    USES_DEV_SERVERS,
} from './e2e/support/addresses';
import { findChromium } from './scripts/findChromium';
import { requireServerPython, SERVER_DIRECTORY } from './scripts/serverPython';

const EXPORT_COMMAND = 'npm run build:viewer && expo export dev --platform web';
const SERVE_COMMAND = `expo serve dev/dist --port ${PREVIEW_PORT}`;

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    retries: process.env.CI ? 1 : 0,
    timeout: 120_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        actionTimeout: 30_000,
        permissions: ['clipboard-read', 'clipboard-write'],
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: 'tests', testMatch: '**/*.spec.ts', testIgnore: 'accessibility.spec.ts' },
        { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
        { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    ],
    webServer: USES_DEV_SERVERS
        ? []
        : [
              {
                  command: `"${requireServerPython()}" -m dev --temporary`,
                  cwd: SERVER_DIRECTORY,
                  env: { API_PORT },
                  url: `${API_URL}/health`,
                  timeout: 180_000,
                  gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
              },
              {
                  command: `${EXPORT_COMMAND} && ${SERVE_COMMAND}`,
                  env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: API_PORT },
                  url: PREVIEW_URL,
                  timeout: 900_000,
              },
          ],
});

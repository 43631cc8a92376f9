import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';
import { API_PORT, API_URL, APP_PORT, APP_URL, FROZEN_TIME, HOST } from './environment';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const START_TIMEOUT_MS = 300_000;
const EXPORT_DIRECTORY = `dist/${APP_PORT}`;

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-gpu',
  '--disable-sync',
  '--no-pings',
  `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
];

/** Resolves DATABASE_URL as the server's development settings do. */
function getDevelopmentDatabaseUrl(): string {
  const envPath = path.join(ROOT_DIRECTORY, 'apps/server/.env');
  const fileEnv: NodeJS.Dict<string> = {
    ...(existsSync(envPath) && parseEnv(readFileSync(envPath, 'utf8'))),
  };
  return process.env.DATABASE_URL ?? fileEnv.DATABASE_URL ?? 'postgres:///twinrail';
}

/** A second database on the same server, so that a frozen clock never touches development data. */
export function getSampleDatabaseUrl(): string {
  return getDevelopmentDatabaseUrl().replace(/^[^?]+/, '$&_e2e');
}

/** Starts the real server on `databaseUrl`, and serves a web export of the dev entry. */
export function createConfig(databaseUrl: string): PlaywrightTestConfig {
  return {
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', String(APP_PORT)),
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: APP_URL,
      actionTimeout: 15_000,
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      locale: 'en-US',
      timezoneId: 'Asia/Taipei',
      contextOptions: { reducedMotion: 'reduce' },
      launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
      screenshot: 'only-on-failure',
    },
    webServer: [
      {
        name: 'server',
        cwd: path.join(ROOT_DIRECTORY, 'apps/server'),
        command: `poetry run python manage.py run_dev_server --host ${HOST} --port ${API_PORT}`,
        env: {
          DATABASE_URL: databaseUrl,
          FROZEN_TIME,
          FEED_DIRECTORY: '',
          LIVE_SOCKET_ENABLED: 'false',
        },
        url: `${API_URL}/health`,
        timeout: START_TIMEOUT_MS,
      },
      {
        name: 'app',
        cwd: path.join(ROOT_DIRECTORY, 'apps/mobile/dev'),
        command: [
          `expo export --platform web --output-dir ${EXPORT_DIRECTORY}`,
          `sirv ${EXPORT_DIRECTORY} --host ${HOST} --port ${APP_PORT} --quiet`,
        ].join(' && '),
        env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        url: APP_URL,
        timeout: START_TIMEOUT_MS,
      },
    ],
  };
}

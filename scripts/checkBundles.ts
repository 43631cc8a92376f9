// Exports the iOS and Android release bundles, and checks their size and their modules.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = 'apps/mobile';
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTES = 6_000_000;
const APP_ENTRY = '/apps/mobile/index.ts';
const DEVELOPMENT_MODULE = /^\/(apps|packages)\/[^/]+\/(dev|testing|bench)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readOutputJson(file: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

function checkBundle(platform: string, bundleFile: string): void {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundleFile));
  const { sources } = readOutputJson(`${bundleFile}.map`) as { sources: string[] };
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
  );

  assert.ok(size < MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  assert.ok(sources.includes(APP_ENTRY), `${platform} source map does not list ${APP_ENTRY}`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_MODULE.test(source)),
    [],
  );
}

execFileSync('npx', ['expo', 'export', '--platform=ios', '--platform=android', '--source-maps'], {
  cwd: APP_DIRECTORY,
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  stdio: 'inherit',
});

const { fileMetadata } = readOutputJson('metadata.json') as ExportMetadata;
for (const [platform, { bundle }] of Object.entries(fileMetadata)) checkBundle(platform, bundle);

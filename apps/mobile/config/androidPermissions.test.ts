import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { dependencies as expoDependencies } from 'expo/package.json';

import { dependencies } from '../package.json';
import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './androidPermissions';

const MODULES_DIRECTORY = path.join(require.resolve('expo/package.json'), '..', '..');

async function readLibraryPermissions() {
  const manifestPaths = Object.keys({ ...dependencies, ...expoDependencies })
    .map((name) => path.join(MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return manifests.flatMap(AndroidConfig.Permissions.getPermissions);
}

it('either requests or blocks each permission that a native library declares', async () => {
  const libraryPermissions = await readLibraryPermissions();

  expect(libraryPermissions).not.toEqual([]);
  expect([...ANDROID_PERMISSIONS, ...BLOCKED_ANDROID_PERMISSIONS]).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

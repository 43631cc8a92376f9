import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { version } from '../package.json';
import { COLORS } from '../src/theme/colors';
import { ANDROID_PERMISSIONS } from './androidPermissions';
import english from './locales/en.json';
import chinese from './locales/zh-Hant.json';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

interface NativeFiles {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
    colors: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
  };
}

/** Runs every config plugin as `expo prebuild` does, without writing the files. */
function introspectConfig(settings: Record<string, string>): NativeFiles {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        NODE_ENV: 'production',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...settings,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return (JSON.parse(output) as ExpoConfig)._internal?.modResults as NativeFiles;
}

let ios: NativeFiles['ios'];
let android: NativeFiles['android'];

beforeAll(() => {
  ({ ios, android } = introspectConfig({
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    BUILD_NUMBER: '42',
  }));
});

describe('the app config', () => {
  it('fails without an HTTPS API URL', () => {
    expect(() => introspectConfig({})).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS URL');
  });
});

describe('the iOS project', () => {
  it('takes its version from package.json', () => {
    expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
  });

  it('takes its build number from BUILD_NUMBER', () => {
    expect(ios.infoPlist.CFBundleVersion).toBe('42');
  });

  it('is entitled to time-sensitive notifications only', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('asks for the location only while in use', () => {
    const locationKeys = Object.keys(ios.infoPlist).filter((key) => key.startsWith('NSLocation'));

    expect(locationKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  it.each([
    ['English', english],
    ['Chinese', chinese],
  ])('has every permission text in %s', (_language, locale) => {
    const permissionKeys = Object.keys(ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.keys(locale.ios)).toEqual(expect.arrayContaining(permissionKeys));
  });

  it('has an icon with no alpha channel', () => {
    const icon = readFileSync(path.join(PROJECT_DIRECTORY, 'assets/icon.png'));

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('the Android project', () => {
  function getRequestedPermissions() {
    return android.manifest.manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
  }

  it('requests only the permissions in use', () => {
    expect(new Set(getRequestedPermissions())).toEqual(new Set(ANDROID_PERMISSIONS));
  });

  it('requests exact alarms with the permission that the rider grants', () => {
    const alarmPermissions = getRequestedPermissions()?.filter((name) => name.includes('ALARM'));

    expect(alarmPermissions).toEqual(['android.permission.SCHEDULE_EXACT_ALARM']);
  });

  it('disables backups', () => {
    expect(android.manifest.manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
  });

  it('raises the AsyncStorage limit to 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  it.each([
    ['light', 'colors'],
    ['dark', 'colorsNight'],
  ] as const)('uses the %s primary colour as its accent', (scheme, resourceFile) => {
    expect(android[resourceFile].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: COLORS[scheme].primary,
    });
  });
});

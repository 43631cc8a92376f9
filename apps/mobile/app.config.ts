// Expo transpiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';

import localizationPlugin from 'expo-localization/plugin';
import locationPlugin from 'expo-location/plugin';
import notificationsPlugin from 'expo-notifications/plugin';
import splashScreenPlugin from 'expo-splash-screen/plugin';
import type { ExpoConfig } from 'expo/config';

import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './config/androidPermissions';
import english from './config/locales/en.json';
import { parseBuildSettings } from './config/parseBuildSettings';
import { PRIVACY_MANIFEST } from './config/privacyManifest';
import { version } from './package.json';
import { LANGUAGES } from './src/i18n/language';
import { COLORS } from './src/theme/colors';

const APPLICATION_ID = 'tw.twinrail.app';

const { BUILD_NUMBER } = parseBuildSettings(process.env);

const config: ExpoConfig = {
  name: 'Twinrail',
  slug: 'twinrail',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.primary,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./config/locales/${language}.json`]),
  ),

  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: PRIVACY_MANIFEST,
  },

  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // A backup would copy trips and booking codes off the device.
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },

  plugins: [
    // Mods run in reverse order, so this must precede the notifications plugin.
    './config/withoutPushEntitlement.ts',
    notificationsPlugin({ icon: './assets/notification-icon.png', color: COLORS.light.primary }),
    localizationPlugin({ supportedLocales: [...LANGUAGES], supportsRTL: false }),
    locationPlugin({
      locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // Never shown. expo-location links Core Motion, and App Store Connect then requires this text.
      motionUsagePermission: english.ios.NSMotionUsageDescription,
    }),
    splashScreenPlugin({
      image: './assets/splash.png',
      imageWidth: 112,
      backgroundColor: COLORS.light.background,
      dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.background },
    }),
    ['./config/withAccentColor.ts', { light: COLORS.light.primary, dark: COLORS.dark.primary }],
    ['./config/withAsyncStorageSize.ts', { sizeMegabytes: 64 }],
    '@sentry/react-native/expo',
  ],
};

export default config;

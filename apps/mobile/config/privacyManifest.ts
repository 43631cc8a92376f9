import type { ExpoConfig } from 'expo/config';

type PrivacyManifest = NonNullable<ExpoConfig['ios']>['privacyManifests'];

/**
 * Apple's reason codes, from the `PrivacyInfo.xcprivacy` files of React Native and the native
 * libraries. App Store Connect does not always read the manifest of a statically linked library.
 */
const REASON_BY_API_TYPE = {
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

export const PRIVACY_MANIFEST: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    {
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
      NSPrivacyCollectedDataTypeLinked: false,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    },
  ],
  NSPrivacyAccessedAPITypes: Object.entries(REASON_BY_API_TYPE).map(([apiType, reason]) => ({
    NSPrivacyAccessedAPIType: apiType,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};

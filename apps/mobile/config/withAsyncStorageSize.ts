import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Android's default of 6 MB cannot hold the saved trips and, during a refresh, two timetables. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMegabytes: number }> = (config, { sizeMegabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    );
    return modConfig;
  });

export default withAsyncStorageSize;

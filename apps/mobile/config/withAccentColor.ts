import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

import type { ColorScheme } from '../src/theme/colors';

const { Colors, Styles } = AndroidConfig;

/** Android's pickers, alert buttons and text cursor are teal unless the theme sets `colorAccent`. */
const withAccentColor: ConfigPlugin<Record<ColorScheme, string>> = (config, { light, dark }) => {
  const name = 'colorAccent';

  config = withAndroidColors(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name, value: light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name, value: dark });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return modConfig;
  });
};

export default withAccentColor;

import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins';

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
const textStyle = { name: 'AppText', parent: 'Widget.AppCompat.TextView' };
const items = [
  { parent: textStyle, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
  { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${textStyle.name}` },
];

/**
 * React Native measures text by its letters' advances, and from version 15 Android breaks lines by their ink.
 * Arabic's ink is wider, so an ayah's last word could drop onto a line that has no room, and not be drawn.
 */
export const withTextAdvances: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => ({
    ...mod,
    modResults: items.reduce((styles, item) => assignStylesValue(styles, { add: true, ...item }), mod.modResults),
  }));

// Lets this file import other TypeScript.
import 'tsx/cjs';
import { colors } from '@sesafar/design-tokens';
import { APP_ID, APP_SCHEME, APP_VERSION } from '@sesafar/rules';
import type { ExpoConfig } from 'expo/config';
import { buildNumber } from './config/build-number';
import { privacyManifests } from './config/privacy-manifest';
import { withTextAdvances } from './config/with-text-advances';
import { permissionReasons } from './locales/permission-reasons';

/** The site that links in e-mails, shares and QR codes lead to. A phone opens only an https one in the app. */
const linkHosts = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_API_URL ?? '')?.slice(1) ?? [];

/** The path of the operator's recording. Android makes a resource of its name, and iOS plays no MP3 in a notification. */
const adhanPath = process.env.ADHAN_FILE || undefined;
const adhanFile = adhanPath?.split(/[\\/]/).at(-1);
if (adhanPath && !/^[a-z][a-z\d_]*\.wav$/.test(adhanFile ?? ''))
  throw new Error('ADHAN_FILE must be a .wav file named in small letters, digits and _, such as /sounds/adhan.wav');

const build = buildNumber(APP_VERSION, process.env.BUILD_NUMBER);

/** Android cuts the splash picture to a circle of 192 dp. */
const SPLASH_SEAL_WIDTH = 184;

/** `folder` is this folder as seen from the Expo project that uses the settings. */
export function appConfig(folder: string): ExpoConfig {
  const image = (name: string): string => `${folder}/assets/images/${name}.png`;
  return withTextAdvances({
    name: 'Sesafar',
    slug: 'sesafar',
    scheme: APP_SCHEME,
    version: APP_VERSION,
    platforms: ['android', 'ios', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: image('icon'),
    primaryColor: colors.olive,
    locales: { id: { ios: permissionReasons.id }, en: { ios: permissionReasons.en } },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(build),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...permissionReasons.en },
      privacyManifests,
      // Lets the reminder for Fajr sound through Sleep Focus.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    },
    android: {
      package: APP_ID,
      versionCode: build,
      // The device's cache holds passport numbers, which do not belong in a cloud backup.
      allowBackup: false,
      // Without it Android may hold a prayer reminder back for many minutes.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // expo-sensors asks for the first to count steps, and Expo's template for the second.
      blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION', 'android.permission.SYSTEM_ALERT_WINDOW'],
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host },
      })),
      adaptiveIcon: {
        foregroundImage: image('adaptive-icon'),
        monochromeImage: image('monochrome-icon'),
        backgroundColor: colors.olive,
      },
    },
    web: { output: 'single', favicon: image('favicon'), lang: 'id', themeColor: colors.olive },
    extra: { adhanFile },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-splash-screen', { image: image('splash'), imageWidth: SPLASH_SEAL_WIDTH, backgroundColor: colors.olive }],
      ['expo-localization', { supportedLocales: ['id', 'en'], supportsRTL: false }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_MAPS_IOS_KEY,
        },
      ],
      'expo-calendar',
      ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
      'expo-sensors',
      [
        'expo-notifications',
        { icon: image('notification'), color: colors.olive, sounds: adhanPath ? [adhanPath] : [] },
      ],
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-image-picker', { microphonePermission: false }],
    ],
  });
}

export default appConfig('.');

// Lets this file import the tokens, which are TypeScript.
import 'tsx/cjs';
import { colors } from '@sesafar/design-tokens';
import type { ExpoConfig } from 'expo/config';

const APP_ID = 'id.sesafar.app';

/** `folder` is this folder as seen from the Expo project that uses the settings. */
export function appConfig(folder: string): ExpoConfig {
  const image = (name: string): string => `${folder}/assets/images/${name}.png`;
  return {
    name: 'Sesafar',
    slug: 'sesafar',
    scheme: 'sesafar',
    version: '1.0.0',
    platforms: ['android', 'ios', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: image('icon'),
    primaryColor: colors.olive,
    ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      // The device's cache holds passport numbers, which do not belong in a cloud backup.
      allowBackup: false,
      // Without it Android may hold a prayer reminder back for many minutes.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      adaptiveIcon: { foregroundImage: image('adaptive-icon'), backgroundColor: colors.olive },
    },
    web: { output: 'single', favicon: image('favicon'), lang: 'id', themeColor: colors.olive },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-splash-screen', { image: image('splash'), imageWidth: 200, backgroundColor: colors.olive }],
      ['expo-localization', { supportedLocales: ['id', 'en'] }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_MAPS_IOS_KEY,
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission: 'Sesafar menambahkan jadwal perjalanan ke kalender Anda dan memperbaruinya.',
          remindersPermission: 'Sesafar tidak membaca atau mengubah pengingat Anda.',
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Sesafar memakai lokasi Anda untuk menghitung jadwal salat, arah kiblat, dan jarak ke tempat terdekat, langsung di ponsel ini.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
      ['expo-sensors', { motionPermission: 'Sesafar membaca sensor magnet untuk memeriksa ketepatan kompas kiblat.' }],
      ['expo-notifications', { color: colors.olive }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Sesafar memakai kamera untuk memotret paspor dan dokumen perjalanan Anda.',
          photosPermission: 'Sesafar membuka foto yang Anda pilih untuk diunggah.',
          microphonePermission: false,
        },
      ],
    ],
  };
}

export default appConfig('.');

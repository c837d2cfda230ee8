import { readFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { APP_VERSION } from '@sesafar/rules';
import type { ExpoConfig } from 'expo/config';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { buildNumber } from '../../apps/mobile/config/build-number';
import { spawnExpo } from '../../scripts/expo';

const APP = 'apps/mobile';
let config: ExpoConfig;

beforeAll(async () => {
  const expo = spawnExpo(['config', '--type', 'introspect', '--json'], {
    cwd: APP,
    env: { BUILD_NUMBER: '', EXPO_NO_DOTENV: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  config = (await json(expo.stdout!)) as ExpoConfig;
});

/** The circle that holds all of a picture's ink, as a part of its width. */
async function inkCircle(file: string): Promise<number> {
  const { data, info } = await sharp(`${APP}/${file}`)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const reach = (at: number) => Math.hypot((at % info.width) - info.width / 2, at / info.width - info.height / 2);
  return (2 * data.reduce((most, alpha, at) => (alpha > 8 ? Math.max(most, reach(at)) : most), 0)) / info.width;
}

test('both stores get the version and a build number that rises with it', () => {
  const build = buildNumber(APP_VERSION);
  expect(config.android?.versionCode).toBe(build);
  expect(config._internal!.modResults.ios.infoPlist).toMatchObject({
    CFBundleShortVersionString: APP_VERSION,
    CFBundleVersion: String(build),
  });
  expect(['1.0.9', '1.1.0', '1.10.0', '2.0.0'].map((version) => buildNumber(version))).toEqual([
    1_000_900, 1_010_000, 1_100_000, 2_000_000,
  ]);
  expect(buildNumber('1.1.0', '1010001')).toBe(1_010_001);
  for (const typed of ['1.1', '0', '2100000001']) expect(() => buildNumber('1.1.0', typed)).toThrow(/whole number/);
});

test('a reminder may sound through Sleep Focus', () => {
  const { entitlements } = config._internal!.modResults.ios;
  expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

test('Android breaks lines where React Native measured them', () => {
  const styles: { $: { name: string }; item: object[] }[] = config._internal!.modResults.android.styles.resources.style;
  const itemsOf = (name: string) => styles.find(({ $ }) => $.name === name)?.item;
  expect(itemsOf('AppTheme')).toContainEqual({ $: { name: 'android:textViewStyle' }, _: '@style/AppText' });
  expect(itemsOf('AppText')).toMatchObject([{ $: { name: 'android:useBoundsForWidth' }, _: 'false' }]);
});

test('Android’s masks cut nothing from the splash picture or the icons', async () => {
  const [, splash] = config.plugins!.find(([name]) => name === 'expo-splash-screen')!;
  expect((await inkCircle(splash.image)) * splash.imageWidth).toBeLessThan(192);
  const { foregroundImage, monochromeImage } = config.android!.adaptiveIcon!;
  for (const icon of [foregroundImage!, monochromeImage!]) expect(await inkCircle(icon)).toBeLessThan(66 / 108);
});

test.each([
  'react-native/React/Resources',
  'react-native/third-party-podspecs/boost',
  'react-native-maps/ios/AirGoogleMaps/Resources/GoogleMapsPrivacy.bundle',
  '@react-native-async-storage/async-storage/ios',
  'expo-file-system/ios',
  'expo-notifications/ios',
])('the privacy manifest gives every reason that %s does', async (folder) => {
  const theirs = await readFile(`node_modules/${folder}/PrivacyInfo.xcprivacy`, 'utf8');
  // Apple allows 0A2A.1 only in a library's manifest.
  const needed = theirs.match(/\b[\dA-F]{4}\.\d\b/g)!.filter((code) => code !== '0A2A.1');
  const ours = config.ios!.privacyManifests!.NSPrivacyAccessedAPITypes!;
  expect(ours.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons)).toEqual(expect.arrayContaining(needed));
});

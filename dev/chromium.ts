import { existsSync } from 'node:fs';
import path from 'node:path';
import { Advice } from './explain-failure';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = NAMES.flatMap((name) => PATH.split(path.delimiter).map((folder) => path.join(folder, name)));
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find((file) => existsSync(file));
  if (!found) throw new Advice('Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its program.');
  return found;
}

const UNWANTED_FEATURES = [
  // Even when headless, each new window draws its address bar's pop-ups, which takes a second of CPU.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Playwright turns these off itself, but Chromium heeds only the last list that it is given.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

/** For Playwright's `launch`. */
export function chromiumOptions(...args: string[]): { executablePath: string; args: string[] } {
  return { executablePath: findChromium(), args: [`--disable-features=${UNWANTED_FEATURES.join()}`, ...args] };
}

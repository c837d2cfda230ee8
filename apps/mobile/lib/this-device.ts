import type { HttpOptions } from '@sesafar/contract';
import { useDeviceSettings } from '@/stores/device-settings';
import { currentLanguage } from './i18n';
import { newKey } from './new-key';

function ensureDeviceKey(): string {
  const saved = useDeviceSettings.getState().deviceKey;
  const deviceKey = saved ?? newKey();
  if (!saved) useDeviceSettings.setState({ deviceKey });
  return deviceKey;
}

/** What every request says about the device that sends it. */
export function fromThisDevice(): Pick<HttpOptions, 'language' | 'deviceKey'> {
  return { language: currentLanguage(), deviceKey: ensureDeviceKey() };
}

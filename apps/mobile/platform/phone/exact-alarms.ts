import { APP_ID } from '@sesafar/rules';
import { requireNativeModule } from 'expo';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

/** The Kotlin side is in modules/sesafar-native. */
interface ExactAlarms {
  areAllowed: () => boolean;
}

/** From version 14, Android delays an app's alarms by up to an hour until the user allows exact ones. */
export function isPunctual(): boolean {
  return Platform.OS !== 'android' || requireNativeModule<ExactAlarms>('ExactAlarms').areAllowed();
}

export async function askToBePunctual(): Promise<void> {
  await startActivityAsync('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: `package:${APP_ID}` });
}

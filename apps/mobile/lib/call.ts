import { Linking } from 'react-native';
import { toast } from '@/stores/toasts';
import { i18n } from './i18n';

export function call(number: string): void {
  Linking.openURL(`tel:${number}`).catch(() =>
    toast(i18n.t('cannotCall', { ns: 'emergency', number }), { tone: 'wrong' }),
  );
}

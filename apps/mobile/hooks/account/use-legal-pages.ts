import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useSignInOptions } from '@/hooks/use-session';
import type { IconName } from '@/lib/ui/icons';
import { toast } from '@/stores/toasts';

const pages = [
  { name: 'terms', icon: 'document-text' },
  { name: 'privacy', icon: 'shield-checkmark' },
] as const;

/** The operator's terms and privacy policy: only those that it has published. */
export function useLegalPages(): { icon: IconName; title: string; onPress: () => void }[] {
  const { t } = useTranslation('about', { keyPrefix: 'legal' });
  const { openPage } = useServices();
  const { data } = useSignInOptions();
  return pages.flatMap(({ name, icon }) => {
    const url = data?.[`${name}Url`];
    if (!url) return [];
    const onPress = (): void => void openPage(url).catch(() => toast(t('noBrowser', { url }), { tone: 'wrong' }));
    return { icon, title: t(name), onPress };
  });
}

import { useTranslation } from 'react-i18next';
import { toast } from '@/stores/toasts';
import { useServices } from '@/contexts/services';

/** Shares text, with a link to the screen at `path` if one is given. */
export function useShare(): (text: string, path?: string) => void {
  const { t } = useTranslation('kit');
  const { shareText } = useServices();
  return (text, path) => {
    shareText(text, path).then(
      (outcome) => outcome === 'copied' && toast(t('copied')),
      () => toast(t('notShared'), { tone: 'wrong' }),
    );
  };
}

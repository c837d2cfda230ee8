import type { Article } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, toast } from '@/components/ui';
import { useSavePress } from '@/hooks/account/use-save-press';
import { useBookmark } from '@/hooks/browse/use-articles';
import { useShare } from '@/hooks/use-share';

export function ArticleActions({ article: { id, title } }: { article: Article }): ReactElement {
  const { t } = useTranslation('articles');
  const share = useShare();

  const { saved, toggle } = useBookmark(id, () =>
    toast(t('added'), { action: { label: t('view'), onPress: () => router.push('/articles/saved') } }),
  );
  const press = useSavePress({ saved, toggle });
  return (
    <>
      <IconButton icon="share-social-outline" label={t('share')} onPress={() => share(title, `/articles/${id}`)} />
      <IconButton icon={saved ? 'bookmark' : 'bookmark-outline'} label={t(saved ? 'unsave' : 'save')} onPress={press} />
    </>
  );
}

import type { Article } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import type { ArticleKind } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleCover } from '@/components/browse/articles/ArticleCover';
import { Button, IconButton, Picture, type PictureProps, Row, toast } from '@/components/ui';
import { useServices } from '@/contexts/services';
import type { ArticleEditing } from '@/hooks/console/admin/use-article-editor';
import { toastError } from '@/lib/toast-error';

interface CoverProps extends Pick<ArticleEditing, 'cover'> {
  article: Article | undefined;
  kind: ArticleKind;
}

/** The cover as it will be once saved. */
export function EditedCover({
  article,
  kind,
  cover,
  ...shape
}: CoverProps & Pick<PictureProps, 'size' | 'aspectRatio'>): ReactElement {
  if (cover) return <Picture {...shape} source={cover.uri} />;
  const kept = cover === undefined && article ? article : { id: '', coverKey: null, placeholder: null };
  return <ArticleCover {...shape} article={{ ...kept, kind }} />;
}

export function CoverField({ setCover, ...shown }: CoverProps & Pick<ArticleEditing, 'setCover'>): ReactElement {
  const { t } = useTranslation('content', { keyPrefix: 'articles' });
  const { choosePictures } = useServices().filePicker;
  const hasCover = shown.cover === undefined ? shown.article?.coverKey : shown.cover;

  async function choose(): Promise<void> {
    const [picked] = await choosePictures(1);
    if (picked?.mimeType.startsWith('image/')) setCover(picked);
    else if (picked) toast(t('coverType'), { tone: 'wrong' });
  }

  return (
    <Row wrap gap="md">
      <EditedCover {...shown} size={sizes.thumbnail} />
      <Button
        small
        variant="outline"
        icon="image"
        label={t('chooseCover')}
        onPress={() => void choose().catch(toastError)}
      />
      {hasCover ? <IconButton icon="close" label={t('removeCover')} onPress={() => setCover(null)} /> : null}
    </Row>
  );
}

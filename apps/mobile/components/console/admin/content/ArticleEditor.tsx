import type { Article } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { articleKinds, languages } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COVER_SHAPE } from '@/components/browse/articles/ArticleCover';
import { ArticleText } from '@/components/browse/articles/ArticleText';
import { ConsolePage } from '@/components/console/ConsolePage';
import {
  Button,
  Card,
  Column,
  Field,
  goBack,
  Notice,
  Row,
  Segments,
  TextField,
  toast,
  useField,
  useWide,
} from '@/components/ui';
import { type ArticleEditing, useArticleEditor } from '@/hooks/console/admin/use-article-editor';
import { useApiMutation } from '@/hooks/use-api';
import { CoverField, EditedCover } from './CoverField';
import { DeleteButton } from './DeleteButton';

export const ARTICLE_LIST = '/admin/content/articles';
const toList = (): void => goBack(ARTICLE_LIST);

function ArticleFields({ form: { control } }: Pick<ArticleEditing, 'form'>): ReactElement {
  const { t } = useTranslation(['content', 'articles', 'auth']);
  const language = useField(control, 'language');
  const { value, onChange } = useField(control, 'kind');
  return (
    <>
      <Field label={t('kind')}>
        <Segments
          label={t('kind')}
          options={articleKinds.map((kind) => ({ value: kind, label: t(`articles:kinds.${kind}`) }))}
          value={value}
          onChange={onChange}
        />
      </Field>
      <Field label={t('articles.language')} hint={t('articles.languageHint')}>
        <Segments
          label={t('articles.language')}
          options={languages.map((code) => ({ value: code, label: t(`auth:languages.${code}`) }))}
          value={language.value}
          onChange={language.onChange}
        />
      </Field>
      <TextField label={t('titleField')} {...useField(control, 'title')} />
      <TextField
        label={t('articles.summaryField')}
        hint={t('articles.summaryHint')}
        {...useField(control, 'summary')}
      />
      <TextField
        multiline
        label={t('articles.body')}
        hint={t('articles.bodyHint')}
        style={styles.body}
        {...useField(control, 'body')}
      />
    </>
  );
}

/** The form beside its preview on a desk, and one or the other on a phone. Without an `article`, it writes a new one. */
export function ArticleEditor({ article }: { article?: Article }): ReactElement {
  const { t } = useTranslation('content');
  const wide = useWide();
  const [previewing, setPreviewing] = useState(false);
  const remove = useApiMutation('deleteArticle');
  const live = Boolean(article?.publishedAt);
  const { form, cover, setCover, resumed, discard, saving, save } = useArticleEditor(article, ({ publishedAt }) => {
    toast(t(publishedAt && !live ? 'articles.published' : 'saved'));
    toList();
  });
  const text = form.watch();
  const { root: refusal, ...fieldErrors } = form.formState.errors;
  const showsPreview = previewing && Object.keys(fieldErrors).length === 0;
  const shownCover = { article, cover, kind: text.kind };

  const footer = (
    <>
      {refusal && <Notice tone="wrong" body={refusal.message} />}
      <Row wrap gap="md" justify="end">
        <Button
          grow={!wide}
          variant="outline"
          label={t(live ? 'articles.unpublish' : 'articles.saveDraft')}
          busy={saving === 'draft'}
          onPress={() => save('draft')}
        />
        <Button
          grow={!wide}
          label={t(live ? 'save' : 'articles.publish')}
          busy={saving === 'published'}
          onPress={() => save('published')}
        />
      </Row>
    </>
  );
  const views = [
    { value: false, label: t('articles.write') },
    { value: true, label: t('preview') },
  ];

  function switchView(toPreview: boolean): void {
    form.clearErrors();
    setPreviewing(toPreview);
  }

  return (
    <ConsolePage title={t(article ? 'articles.edit' : 'articles.add')} back={ARTICLE_LIST} footer={footer}>
      {resumed && (
        <Notice
          body={t('articles.restored')}
          action={{ label: t('articles.discard'), variant: 'outline', onPress: discard }}
        />
      )}
      {!wide && <Segments label={t('preview')} options={views} value={showsPreview} onChange={switchView} />}
      <Row align="start" gap="xl">
        {(wide || !showsPreview) && (
          <Column grow>
            <ArticleFields form={form} />
            <CoverField {...shownCover} setCover={setCover} />
            {article && (
              <DeleteButton name={article.title} onDelete={() => remove.mutateAsync({ id: article.id }).then(toList)} />
            )}
          </Column>
        )}
        {(wide || showsPreview) && (
          <Column grow role="region" aria-label={t('preview')}>
            <Card padding="lg" gap="lg">
              <EditedCover {...shownCover} aspectRatio={COVER_SHAPE} />
              <ArticleText article={{ ...text, publishedAt: article?.publishedAt }} />
            </Card>
          </Column>
        )}
      </Row>
    </ConsolePage>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 3 * sizes.textArea } });

import { type Article, articleText } from '@sesafar/contract';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useUpload } from '@/hooks/account/use-upload';
import { useApiMutation } from '@/hooks/use-api';
import { useLanguage } from '@/hooks/use-language';
import { showRefusal, useSchemaForm } from '@/hooks/use-schema-form';
import { serverNow } from '@/lib/server-clock';
import type { PickedFile } from '@/platform/types/file-picker';
import { type ArticleDraft, setArticleDraft, useArticleDrafts } from '@/stores/article-drafts';

type Saving = 'draft' | 'published';

export interface ArticleEditing {
  form: UseFormReturn<ArticleDraft, unknown, ArticleDraft>;
  /** A new picture, `null` to have none, or `undefined` to keep the saved one. */
  cover: PickedFile | null | undefined;
  setCover: (cover: PickedFile | null) => void;
  /** The form opened with changes that were left unsaved earlier. */
  resumed: boolean;
  discard: () => void;
  saving: Saving | undefined;
  save: (as: Saving) => void;
}

export function useArticleEditor(article: Article | undefined, onSaved: (saved: Article) => void): ArticleEditing {
  const own = useLanguage();
  const { id = 'new', kind = 'article', language = own, title = '', summary = '', body = '' } = article ?? {};
  const savedText = { kind, language, title, summary, body };
  const [unsaved, setUnsaved] = useState(() => useArticleDrafts.getState().drafts[id]);
  const form = useSchemaForm(articleText, { ...savedText, ...unsaved });
  const [cover, setCover] = useState<PickedFile | null>();
  const [saving, setSaving] = useState<Saving>();
  // A retry must send the same body, or a lost reply would publish the article twice.
  const [publishedAt, setPublishedAt] = useState(article?.publishedAt);
  const upload = useUpload();
  const [create, update] = [useApiMutation('createArticle'), useApiMutation('updateArticle')];

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && setArticleDraft(id, { ...values }),
      }),
    [form, id],
  );

  async function send(text: ArticleDraft, as: Saving): Promise<void> {
    const moment = publishedAt ?? new Date(serverNow()).toISOString();
    setPublishedAt(moment);
    const details = {
      ...text,
      coverKey: cover && (await upload.mutateAsync(cover)),
      publishedAt: as === 'published' ? moment : null,
    };
    const saved = await (article ? update.mutateAsync({ id, ...details }) : create.mutateAsync(details));
    setArticleDraft(id, undefined);
    onSaved(saved);
  }

  return {
    form,
    cover,
    setCover,
    resumed: unsaved !== undefined,
    discard() {
      form.reset(savedText);
      setArticleDraft(id, undefined);
      setUnsaved(undefined);
    },
    saving,
    save(as) {
      if (saving) return;
      setSaving(as);
      void form
        .handleSubmit((text) => send(text, as).catch((error: unknown) => showRefusal(form, error)))()
        .finally(() => setSaving(undefined));
    },
  };
}

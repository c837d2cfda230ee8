import type { Language } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';

/** Marks an article that is not in the reader's language. */
export function LanguageTag({ language }: { language: Language | undefined }): ReactElement | null {
  const { t } = useTranslation('articles');
  const own = useLanguage();
  return language && language !== own ? <Tag icon="language" label={t(`writtenIn.${language}`)} /> : null;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/console/ConsolePage';
import { useWide } from '@/components/ui';
import { AllArticles } from './AllArticles';
import { ContentParts } from './ContentParts';

export function Content(): ReactElement {
  const { t } = useTranslation('content');
  if (useWide()) return <AllArticles />;
  return (
    <ConsolePage title={t('title')} scroll={false}>
      <ContentParts />
    </ConsolePage>
  );
}

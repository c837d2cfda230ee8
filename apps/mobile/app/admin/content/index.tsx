import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/console/ConsolePage';
import { AllArticles } from '@/components/content/AllArticles';
import { ContentParts } from '@/components/content/ContentParts';
import { useWide } from '@/components/ui';

export default function ContentScreen(): ReactElement {
  const { t } = useTranslation('content');
  if (useWide()) return <AllArticles />;
  return (
    <ConsolePage title={t('title')} scroll={false}>
      <ContentParts />
    </ConsolePage>
  );
}

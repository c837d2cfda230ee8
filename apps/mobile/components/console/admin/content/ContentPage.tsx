import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleHeading, type ConsoleHeadingProps, type ConsolePageProps } from '@/components/console/ConsolePage';
import { ConsoleSplit } from '@/components/console/ConsoleSplit';
import { DetailPane } from '@/components/console/DetailPane';
import { useWide } from '@/components/ui';
import { CONTENT_HOME, ContentParts } from './ContentParts';

type ContentPageProps = ConsoleHeadingProps & Pick<ConsolePageProps, 'query' | 'scroll' | 'children'>;

/** One part of Content, beside the others on a desk. */
export function ContentPage({ query, scroll = true, children, ...heading }: ContentPageProps): ReactElement {
  const { t } = useTranslation('content');
  const scrolling = (
    <DetailPane onRefresh={query?.refetch}>
      <ConsoleHeading {...heading} />
      {children}
    </DetailPane>
  );
  return (
    <ConsoleSplit
      title={t('title')}
      query={query}
      list={useWide() && <ContentParts />}
      detail={scroll ? scrolling : children}
      detailHeader={{ ...heading, back: CONTENT_HOME }}
    />
  );
}

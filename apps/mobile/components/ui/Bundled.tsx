import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentWidth } from './ContentWidth';
import { EmptyState } from './EmptyState';
import { Page, type PageProps } from './Page';
import { Pulse, SkeletonRows } from './Skeleton';

interface BundledProps<Content> {
  /** From `useBundled`. `null` means that the link names something that does not exist. */
  query: UseQueryResult<Content | null>;
  skeleton?: ReactNode;
  /** Where the children draw the whole page: the page to show until they can. */
  page?: PageProps;
  /** Set it where no page or sheet around it has padding. */
  padded?: boolean;
  children: (content: Content) => ReactNode;
}

/** What `Loaded` is for the server's data: this content is on its way even when the device is offline. */
export function Bundled<Content>({
  query,
  skeleton = <SkeletonRows />,
  page,
  padded,
  children,
}: BundledProps<Content>): ReactNode {
  const { t } = useTranslation('kit');
  if (query.data != null) return children(query.data);

  let state = <Pulse>{skeleton}</Pulse>;
  if (query.data === null)
    state = <EmptyState icon="trail-sign-outline" title={t('missing.title')} body={t('missing.body')} />;
  if (query.isError) {
    const retry = { label: t('retry'), onPress: () => void query.refetch() };
    state = <EmptyState icon="cloud-download-outline" title={t('failed')} body={t('notSaved')} action={retry} />;
  }
  if (page)
    return (
      <Page {...page} worksOffline>
        {state}
      </Page>
    );
  return padded ? <ContentWidth padding="lg">{state}</ContentWidth> : state;
}

import { MAX_PAGE_SIZE } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Section } from '@/components/ui';
import { useApiList } from '@/hooks/use-api';
import { useWholeList } from '@/hooks/use-whole-list';
import { SentCopy } from './SentCopy';

/** Every document of the user's that a partner can open now, on whichever order. */
export function CopiesAtPartners(): ReactElement | null {
  const { t } = useTranslation('copies');
  const copies = useWholeList(useApiList('listSentCopies', { limit: MAX_PAGE_SIZE })).data ?? [];
  if (copies.length === 0) return null;
  return (
    <Section title={t('atPartners')} hint={t('atPartnersHint')}>
      <CardList>
        {copies.map((copy) => (
          <SentCopy key={copy.id} copy={copy} withPartner />
        ))}
      </CardList>
    </Section>
  );
}

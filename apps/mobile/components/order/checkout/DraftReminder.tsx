import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, IconButton, ListRow } from '@/components/ui';
import { checkoutLink } from '@/lib/order/checkout-form';
import { useLostCheckouts } from '@/hooks/order/use-lost-checkouts';
import { discardDraft, useCheckoutDrafts } from '@/stores/checkout-drafts';

/** The way back to a checkout that was left half filled in. */
export function DraftReminder(): ReactElement | null {
  const { t } = useTranslation('checkout', { keyPrefix: 'draft' });
  const draft = useCheckoutDrafts(({ drafts }) => drafts[0]);
  const unanswered = useLostCheckouts().some(({ offeringId }) => offeringId === draft?.offeringId);
  if (!draft) return null;
  return (
    <CardList variant="dashed">
      <ListRow
        title={t('title')}
        subtitle={t(unanswered ? 'unanswered' : 'body', { title: draft.title })}
        chevron={false}
        icon="create"
        onPress={() => router.push(checkoutLink(draft))}
        action={
          <IconButton icon="close" size="md" label={t('discard')} onPress={() => discardDraft(draft.offeringId)} />
        }
      />
    </CardList>
  );
}

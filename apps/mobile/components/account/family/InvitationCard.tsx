import type { FamilyLink } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Row, toast } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { toastError } from '@/lib/toast-error';
import { EndLinkButton } from './EndLinkButton';

export function InvitationCard({ link }: { link: FamilyLink }): ReactElement {
  const { t } = useTranslation('family', { keyPrefix: 'invitation' });
  const accept = useApiMutation('acceptFamilyLink');
  const name = link.pilgrimName;

  function join(): void {
    accept.mutateAsync({ id: link.id }).then(() => toast(t('accepted', { name })), toastError);
  }

  return (
    <Banner icon="mail-open" eyebrow={t('from')} title={name} body={t(link.canBook ? 'bodyCanBook' : 'body')}>
      <Row wrap>
        <EndLinkButton
          link={link}
          variant="outline"
          label={t('decline')}
          title={t('declineTitle')}
          body={t('declineBody', { name })}
          done={t('declined')}
        />
        <Button grow label={t('accept')} busy={accept.isPending} onPress={join} />
      </Row>
    </Banner>
  );
}

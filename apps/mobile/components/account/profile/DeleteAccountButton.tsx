import { formatPhone } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/ui';
import { useCurrentLink } from '@/hooks/use-current-link';
import { useUser } from '@/hooks/use-session';
import { whenOnline } from '@/lib/when-online';
import { DeleteAccountDialog } from './DeleteAccountDialog';

/** A guest signs in first, and comes back. */
export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation('privacy');
  const [user, next] = [useUser(), useCurrentLink()];
  const [deleting, setDeleting] = useState(false);
  if (!user)
    return (
      <Button
        label={t('deletion.signIn')}
        onPress={() => router.navigate({ pathname: '/welcome', params: { next } })}
      />
    );
  return (
    <>
      <Button variant="danger" label={t('erase.action')} onPress={whenOnline(() => setDeleting(true))} />
      <Text variant="small" align="center">
        {t('deletion.signedInAs', { name: user.name, contact: user.phone ? formatPhone(user.phone) : user.email })}
      </Text>
      <Button variant="link" label={t('deletion.downloadFirst')} onPress={() => router.navigate('/privacy')} />
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/components/ui';
import { useSignOut } from '@/hooks/use-session';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'signOut' });
  const [asking, setAsking] = useState(false);
  const signOut = useSignOut();
  return (
    <>
      <Button variant="outline" icon="log-out-outline" label={t('action')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title={t('title')}
        body={t('body')}
        confirmLabel={t('confirm')}
        onConfirm={() => void signOut()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

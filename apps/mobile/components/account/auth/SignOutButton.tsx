import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { SignOutDialog } from './SignOutDialog';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'signOut' });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="outline" icon="log-out-outline" label={t('action')} onPress={() => setAsking(true)} />
      {asking && <SignOutDialog onClose={() => setAsking(false)} />}
    </>
  );
}

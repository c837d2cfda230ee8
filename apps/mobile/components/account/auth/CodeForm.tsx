import type { Input, Output, Session } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text, useBackButton } from '@/components/ui';
import { useBackend } from '@/contexts/backend';
import { formatTarget } from '@/lib/account/contact-words';
import { toastError } from '@/lib/toast-error';
import { CodeEntry } from './CodeEntry';
import { countUnsentOfOthers, UnsentWarning } from './UnsentWarning';

export function CodeForm({ sent, onBack }: { sent: Output<'requestCode'>; onBack: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const { target } = sent;
  const { api, auth } = useBackend();
  const [warning, setWarning] = useState<{ session: Session; count: number }>();
  useBackButton(() => {
    onBack();
    return true;
  });

  async function verify(proof: Input<'verifyCode'>): Promise<void> {
    const session = await api.verifyCode(proof);
    const count = countUnsentOfOthers(session.user.id);
    if (count > 0) setWarning({ session, count });
    else await auth.signIn(session);
  }

  function stayOut(session: Session): void {
    auth.giveUp(session);
    onBack();
  }

  return (
    <Column gap="md">
      <Column gap="xxs">
        <Text variant="title" level={1} align="center">
          {t('code.title')}
        </Text>
        <Text tone="muted" align="center">
          {t('code.sentTo')}
        </Text>
        <Text strong align="center">
          {formatTarget(target)}
        </Text>
      </Column>
      <CodeEntry
        sent={sent}
        label={t('code.label')}
        submitLabel={t('code.signIn')}
        onSubmit={verify}
        onChangeTarget={onBack}
      />
      {warning && (
        <UnsentWarning
          count={warning.count}
          onConfirm={() => void auth.signIn(warning.session).catch(toastError)}
          onClose={() => stayOut(warning.session)}
        />
      )}
    </Column>
  );
}

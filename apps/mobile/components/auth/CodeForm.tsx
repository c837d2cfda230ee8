import type { Output } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text, useBackButton } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useVerifyCode } from '@/hooks/use-session';
import { formatTarget } from '@/lib/contact-words';
import { CodeEntry } from './CodeEntry';

export function CodeForm({ sent, onBack }: { sent: Output<'requestCode'>; onBack: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const { WelcomeFooter } = useServices();
  const { target } = sent;
  const verify = useVerifyCode();
  useBackButton(() => {
    onBack();
    return true;
  });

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
        onSubmit={verify.mutateAsync}
        onChangeTarget={onBack}
        footer={(fill) => WelcomeFooter && <WelcomeFooter target={target} fill={fill} />}
      />
    </Column>
  );
}

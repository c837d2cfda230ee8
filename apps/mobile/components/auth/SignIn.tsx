import type { Output } from '@sesafar/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Notice, Row, Text } from '@/components/ui';
import { APPLICATION_PAGE } from '@/lib/consoles';
import { lookAround, useSession } from '@/stores/session';
import { CodeForm } from './CodeForm';
import { TargetForm } from './TargetForm';

function continueAsGuest(): void {
  lookAround();
  router.dismissTo('/');
}

export function SignIn(): ReactElement {
  const { t } = useTranslation(['auth', 'shell', 'application']);
  const expired = useSession((session) => session.expiredUserId !== null);
  const [sent, setSent] = useState<Output<'requestCode'>>();
  return (
    <>
      {/* Hidden and not removed, so that a mistyped number is still there to correct. */}
      <Column style={sent && styles.hidden}>
        <Text variant="hero" level={1} align="center">
          {t('shell:appName')}
        </Text>
        {expired ? (
          <Notice tone="waiting" body={t('sessionEnded')} />
        ) : (
          <Text tone="muted" align="center">
            {t('tagline')}
          </Text>
        )}
        <TargetForm onSent={(answer) => setSent(answer)} />
        <Row wrap gap="none" justify="center">
          <Button variant="link" label={t('lookAround')} onPress={continueAsGuest} />
          <Button variant="link" label={t('application:title')} onPress={() => router.push(APPLICATION_PAGE)} />
        </Row>
      </Column>
      {sent && <CodeForm sent={sent} onBack={() => setSent(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });

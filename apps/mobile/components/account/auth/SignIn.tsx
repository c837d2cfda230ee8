import type { Output } from '@sesafar/contract';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Notice, Row, Text } from '@/components/ui';
import { guestLinkOf } from '@/lib/account/guest-link';
import { APPLICATION_PAGE } from '@/lib/consoles';
import { lookAround, useSession } from '@/stores/session';
import { CodeForm } from './CodeForm';
import { TargetForm } from './TargetForm';

function continueAsGuest(to: Href): void {
  lookAround();
  router.dismissTo(to);
}

/** A guest goes back to what sent them here, even if a shared link to it was their first visit. */
function keepLooking(next: unknown): void {
  const origin = typeof next === 'string' ? guestLinkOf(next) : undefined;
  const cameFromAPage = (origin !== undefined || useSession.getState().lookingAround) && router.canGoBack();
  if (!cameFromAPage) return continueAsGuest(origin ?? '/');
  lookAround();
  router.back();
}

/** `whileExpired` is for someone whose session ran out, and who may need what the device still holds. */
export function SignIn({ whileExpired }: { whileExpired: ReactElement }): ReactElement {
  const { t } = useTranslation(['auth', 'shell', 'application', 'umrah']);
  const expired = useSession((session) => session.expiredUserId !== null);
  const endedElsewhere = useSession((session) => session.endedElsewhere);
  const { next } = useLocalSearchParams();
  const [sent, setSent] = useState<Output<'requestCode'>>();
  return (
    <>
      {/* Hidden and not removed, so that a mistyped number is still there to correct. */}
      <Column style={sent && styles.hidden}>
        <Text variant="hero" level={1} align="center">
          {t('shell:appName')}
        </Text>
        {expired || endedElsewhere ? (
          <Notice tone="waiting" body={t(expired ? 'sessionEnded' : 'endedElsewhere')} />
        ) : (
          <Text tone="muted" align="center">
            {t('tagline')}
          </Text>
        )}
        {expired && whileExpired}
        <TargetForm onSent={(answer) => setSent(answer)} />
        <Button variant="outline" icon="kaaba" label={t('umrah:open')} onPress={() => continueAsGuest('/umrah')} />
        <Row wrap gap="lg" justify="center">
          <Button variant="link" label={t('lookAround')} onPress={() => keepLooking(next)} />
          <Button variant="link" label={t('application:title')} onPress={() => router.push(APPLICATION_PAGE)} />
        </Row>
      </Column>
      {sent && <CodeForm sent={sent} onBack={() => setSent(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });

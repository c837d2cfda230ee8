import type { AppNotification } from '@sesafar/contract';
import { colors, strokes } from '@sesafar/design-tokens';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, Icon, IconButton, Row, Text, useLargeText } from '@/components/ui';
import { openNotification } from '@/hooks/account/use-notifications';
import { useUrgentNotice } from '@/hooks/account/use-urgent-notice';
import { lowerNotices } from '@/stores/urgent-notices';

const MOST_LINES = 3;

function Urgent({ notice }: { notice: AppNotification }): ReactElement {
  const { t } = useTranslation('notifications');
  const { id, title, body } = notice;
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [id, title]);
  return (
    <Column ground="olive" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Row role="alert" ground="cream" paddingX="md" paddingY="sm" style={styles.banner}>
        {!useLargeText() && <Icon name="notifications" />}
        <Column grow gap="none">
          <Text variant="label" numberOfLines={MOST_LINES}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={MOST_LINES}>
            {body}
          </Text>
        </Column>
        <Button small label={t('open')} onPress={() => openNotification(notice)} />
        <IconButton
          icon="close"
          size="md"
          label={t('dismiss')}
          onPress={() => lowerNotices((each) => each.id === id)}
        />
      </Row>
    </Column>
  );
}

/** Stands above the screens and covers none of them, until it is opened or dismissed. */
export function UrgentBanner({ children }: { children: ReactNode }): ReactElement {
  const notice = useUrgentNotice();
  const insets = useSafeAreaInsets();
  const shown = notice !== undefined;
  const below = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [insets, shown]);
  return (
    <>
      {notice && <Urgent notice={notice} />}
      <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({ banner: { borderBottomWidth: strokes.outline, borderColor: colors.gold } });

import type { AuditEntry } from '@sesafar/contract';
import { space, widths } from '@sesafar/design-tokens';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConsoleHeading, ConsolePage } from '@/components/console/ConsolePage';
import {
  Card,
  Column,
  EmptyState,
  IconDisc,
  type IconName,
  PagedList,
  Row,
  SelectField,
  Text,
  useLargeText,
  useWide,
} from '@/components/ui';
import { useAdminList } from '@/hooks/console/admin/use-admin';
import { nameAccount } from '@/lib/console/admin/admin-words';
import { describeAct, describeSubject } from '@/lib/console/admin/audit-words';
import { formatTime } from '@/lib/dates';
import { formatPastDay, isSameDay } from '@/lib/elapsed';
import { dotted } from '@/lib/figures';
import { NarrowedTo, openAccount } from './AccountLinks';

/** The first that matches an action's name. */
const icons: [RegExp, IconName][] = [
  [/^(get|export)/, 'eye'],
  [/Document/, 'shield-checkmark'],
  [/Order|Cancellation/, 'receipt'],
  [/Refund|Wallet/, 'wallet'],
  [/Partner|Offering|Review/, 'briefcase'],
  [/Thread|Ticket|Broadcast/, 'chatbubbles'],
  [/Article|Video|Faq|Emergency|Rate|Settings/, 'newspaper'],
];

function EntryCard({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation('audit');
  const wide = useWide();
  const { action, actor, about, note, at } = entry;
  const subject = describeSubject(entry);
  const Frame = wide ? Row : Column;
  return (
    <Card onPress={about ? () => openAccount(about.id) : undefined}>
      <Row gap="md">
        {!useLargeText() && <IconDisc icon={icons.find(([name]) => name.test(action))?.[1] ?? 'person'} />}
        <Frame grow gap={wide ? 'xl' : 'xxs'}>
          <Text variant="label" grow={wide}>
            {describeAct(entry)}
          </Text>
          <Column gap="xxs" style={wide && styles.subject}>
            {subject ? <Text variant="small">{subject}</Text> : null}
            {note ? (
              <Text variant="caption" tone="muted">
                {note}
              </Text>
            ) : null}
          </Column>
          <Text variant="caption" tone="muted" grow={wide} align={wide ? 'right' : undefined}>
            {dotted(t('by', { name: nameAccount(actor) }), formatTime(at))}
          </Text>
        </Frame>
      </Row>
    </Card>
  );
}

export function AuditTrail(): ReactElement {
  const { t } = useTranslation(['audit', 'admin']);
  const { admin, person } = useLocalSearchParams<{ admin?: string; person?: string }>();
  const team = useAdminList('listAccounts', { view: 'admin', limit: MAX_PAGE_SIZE }).data?.items ?? [];
  const entries = useAdminList('listAuditEntries', { actorId: admin, aboutId: person });
  const title = t('admin:sections.audit');
  const header = (
    <>
      <ConsoleHeading title={title} />
      <Text variant="small" tone="muted">
        {t('hint')}
      </Text>
      <Column style={styles.filter}>
        <SelectField
          hideLabel
          label={t('admin')}
          options={[
            { value: undefined, label: t('anyAdmin') },
            ...team.map((each) => ({ value: each.id, label: nameAccount(each) })),
          ]}
          value={admin}
          onChange={(chosen) => router.setParams({ admin: chosen })}
        />
      </Column>
      <NarrowedTo person={person} />
    </>
  );
  return (
    <ConsolePage title={title} query={entries} scroll={false}>
      <PagedList
        query={entries}
        gap="sm"
        header={header}
        empty={<EmptyState icon="time" {...t('empty', { returnObjects: true })} />}
        renderItem={(entry, index) => (
          <>
            {!isSameDay(entry.at, entries.data?.items[index - 1]?.at) && (
              <Text variant="heading" level={3} style={styles.day}>
                {formatPastDay(entry.at)}
              </Text>
            )}
            <EntryCard entry={entry} />
          </>
        )}
      />
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  filter: { maxWidth: widths.listPane },
  day: { paddingVertical: space.sm },
  subject: { flex: 2 },
});

import type { AuditEntry } from '@sesafar/contract';
import { space } from '@sesafar/design-tokens';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConsoleHeading, ConsolePage } from '@/components/console/ConsolePage';
import { TableList, TwoLines } from '@/components/console/TableList';
import type { TableColumn } from '@/components/console/table/columns';
import {
  Card,
  Column,
  EmptyState,
  IconDisc,
  type IconName,
  PagedList,
  Row,
  Text,
  useLargeText,
  useWide,
} from '@/components/ui';
import { useAdminList } from '@/hooks/console/admin/use-admin';
import { nameAccount } from '@/lib/console/admin/admin-words';
import { describeAct, describeSubject } from '@/lib/console/admin/audit-words';
import { formatMoment, formatTime } from '@/lib/dates';
import { formatPastDay, isSameDay } from '@/lib/elapsed';
import { dotted } from '@/lib/figures';
import { NarrowedTo, openAccount } from './AccountLinks';
import { SelectChip, TableTools } from './TableTools';
import { useAdminTable } from './use-admin-table';

/** The first that matches an action's name. */
const icons: [RegExp, IconName][] = [
  [/^(get|export)/, 'eye'],
  [/Document/, 'shield-checkmark'],
  [/Order|Cancellation/, 'receipt'],
  [/Refund|Wallet|Payout|Commission/, 'wallet'],
  [/Partner|Offering|Review/, 'briefcase'],
  [/Thread|Ticket|Broadcast/, 'chatbubbles'],
  [/Article|Video|Faq|Emergency|Rate|Settings/, 'newspaper'],
];

function EntryCard({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation('audit');
  const { action, actor, about, note, at } = entry;
  const subject = describeSubject(entry);

  return (
    <Card onPress={about ? () => openAccount(about.id) : undefined}>
      <Row gap="md">
        {!useLargeText() && <IconDisc icon={icons.find(([name]) => name.test(action))?.[1] ?? 'person'} />}
        <Column grow gap="xxs">
          <Text variant="label">{describeAct(entry)}</Text>
          {subject || note ? <TwoLines title={subject} caption={note} /> : null}
          <Text variant="caption" tone="muted">
            {dotted(t('by', { name: nameAccount(actor) }), formatTime(at))}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function AuditTrail(): ReactElement {
  const { t } = useTranslation(['audit', 'admin']);
  const { admin, person } = useLocalSearchParams<{ admin?: string; person?: string }>();
  const team = useAdminList('listAccounts', { view: 'admin', limit: MAX_PAGE_SIZE }).data?.items ?? [];
  const [entries, arrangement] = useAdminTable('listAuditEntries', { actorId: admin, aboutId: person });
  const columns: TableColumn<AuditEntry>[] = [
    { key: 'action', title: t('act'), width: 200, sortBy: true, cell: describeAct },
    {
      key: 'subject',
      title: t('subject'),
      width: 280,
      cell: (entry) => <TwoLines title={describeSubject(entry) || '–'} caption={entry.note} />,
    },
    { key: 'name', title: t('admin'), width: 120, sortBy: true, cell: ({ actor }) => nameAccount(actor) },
    { key: 'date', title: t('when'), width: 110, sortBy: true, cell: ({ at }) => formatMoment(at) },
  ];
  const table = { ...arrangement, columns };
  const title = t('admin:sections.audit');
  const header = (
    <>
      <ConsoleHeading title={title} />
      <Text variant="small" tone="muted">
        {t('hint')}
      </Text>
      <TableTools table={table}>
        <SelectChip
          icon="person-outline"
          label={t('admin')}
          options={[
            { value: undefined, label: t('anyAdmin') },
            ...team.map((each) => ({ value: each.id, label: nameAccount(each) })),
          ]}
          value={admin}
          onChange={(chosen) => router.setParams({ admin: chosen })}
        />
        <NarrowedTo person={person} />
      </TableTools>
    </>
  );
  const list = { query: entries, header, empty: <EmptyState icon="time" {...t('empty', { returnObjects: true })} /> };
  return (
    <ConsolePage title={title} query={entries} scroll={false}>
      {useWide() ? (
        <TableList
          {...list}
          {...table}
          label={title}
          nameOf={(entry) =>
            dotted(describeAct(entry), describeSubject(entry), t('by', { name: nameAccount(entry.actor) }))
          }
          onOpen={({ about, actor }) => openAccount((about ?? actor).id)}
        />
      ) : (
        <PagedList
          {...list}
          gap="sm"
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
      )}
    </ConsolePage>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: space.sm } });

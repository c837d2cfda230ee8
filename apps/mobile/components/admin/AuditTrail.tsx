import type { AuditEntry } from '@sesafar/contract';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleHeading, ConsolePage } from '@/components/console/ConsolePage';
import {
  Card,
  Column,
  EmptyState,
  IconDisc,
  PagedList,
  Row,
  SelectField,
  Text,
  useLargeText,
  useWide,
} from '@/components/ui';
import { useAdminList } from '@/hooks/use-admin';
import { nameAccount } from '@/lib/admin-words';
import { describeAct, describeSubject } from '@/lib/audit-words';
import { formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { NarrowedTo, openAccount } from './AccountLinks';
import { useAdminSections } from './use-admin-sections';

const READS = /^(get|export)/;

function EntryCard({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation('audit');
  const { action, actor, about, note, at } = entry;
  const subject = describeSubject(entry);
  return (
    <Card onPress={about ? () => openAccount(about.id) : undefined}>
      <Row gap="md">
        {!useLargeText() && <IconDisc icon={READS.test(action) ? 'eye' : 'create'} />}
        <Column grow gap="xxs">
          <Row wrap justify="between" gap="xxs">
            <Text variant="label">{describeAct(entry)}</Text>
            <Text variant="caption" tone="muted">
              {dotted(t('by', { name: nameAccount(actor) }), formatDateTime(at))}
            </Text>
          </Row>
          {subject ? <Text variant="small">{subject}</Text> : null}
          {note ? (
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          ) : null}
        </Column>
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
      {useWide() && <ConsoleHeading title={title} />}
      <Text variant="small" tone="muted">
        {t('hint')}
      </Text>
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
      <NarrowedTo person={person} />
    </>
  );
  return (
    <ConsolePage sections={useAdminSections()} title={title} query={entries} scroll={false} width="reading">
      <PagedList
        query={entries}
        gap="sm"
        header={header}
        empty={<EmptyState icon="time" {...t('empty', { returnObjects: true })} />}
        renderItem={(entry) => <EntryCard entry={entry} />}
      />
    </ConsolePage>
  );
}

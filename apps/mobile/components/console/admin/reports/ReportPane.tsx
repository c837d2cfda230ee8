import type { Report } from '@sesafar/contract';
import type { ReportKind } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openAccount } from '@/components/console/admin/AccountLinks';
import { DetailPane } from '@/components/console/DetailPane';
import {
  Avatar,
  Card,
  CardList,
  ConfirmButton,
  type IconName,
  ListRow,
  Loaded,
  Notice,
  ReasonButton,
  Row,
  Section,
  Tag,
  Text,
} from '@/components/ui';
import { useApiMutation, useApiQuery } from '@/hooks/use-api';
import { formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/figures';

export const kindIcons: Record<ReportKind, IconName> = { review: 'star', offering: 'pricetags', message: 'chatbubble' };

const placeOf = ({ kind, subjectId }: Report): string =>
  ({
    review: '/admin/partners?part=reviews&id=',
    offering: '/admin/partners?part=offerings&show=published&id=',
    message: '/admin/chats?show=partners&id=',
  })[kind] + subjectId;

function Decisions({ report, onDecided }: { report: Report; onDecided: () => void }): ReactElement {
  const { t } = useTranslation(['reportQueue', 'moderation', 'admin']);
  const { id, kind, subjectId, seq, withdrawn } = report;
  const [hide, takeDown, remove] = [
    useApiMutation('hideReview'),
    useApiMutation('takeDownOffering'),
    useApiMutation('removeMessage'),
  ];
  const deciding = useApiMutation('decideReport', { onSuccess: onDecided });
  const uphold = (): Promise<unknown> => deciding.mutateAsync({ id, state: 'upheld' });
  const { words, withdraw } = {
    review: {
      words: { ...t('moderation:hide', { returnObjects: true }), label: t('admin:internalNote') },
      withdraw: (note: string) => hide.mutateAsync({ id: subjectId, note }),
    },
    offering: {
      words: t('moderation:takeDown', { returnObjects: true }),
      withdraw: (note: string) => takeDown.mutateAsync({ id: subjectId, note }),
    },
    message: {
      words: t('remove', { returnObjects: true }),
      withdraw: (note: string) => remove.mutateAsync({ id: subjectId, seq, note }),
    },
  }[kind];
  return (
    <Row wrap gap="md">
      <ConfirmButton
        {...t('dismiss', { returnObjects: true })}
        variant="outline"
        onConfirm={() => deciding.mutateAsync({ id, state: 'dismissed' })}
      />
      {withdrawn ? (
        <ConfirmButton {...t('uphold', { returnObjects: true })} onConfirm={uphold} />
      ) : (
        <ReasonButton {...words} variant="danger" onConfirm={(note) => withdraw(note).then(uphold)} />
      )}
    </Row>
  );
}

function Details({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation(['reportQueue', 'report', 'admin']);
  const { kind, state, reason, note, text, withdrawn, openCount, reporter, author, partner, offering, decidedAt } =
    report;
  const nameOf = ({ name }: Report['author']): string => name || t('admin:deletedAccount');
  return (
    <>
      {decidedAt && <Notice tone="good" title={t(`states.${state}`)} body={formatDateTime(decidedAt)} />}
      <Section
        title={t(`report:reasons.${reason}`)}
        hint={state === 'open' && openCount > 1 ? t('alike', { count: openCount }) : undefined}
      >
        <CardList>
          <ListRow
            leading={<Avatar name={reporter.name} />}
            title={nameOf(reporter)}
            subtitle={t('reportedAt', { when: formatDateTime(report.createdAt) })}
            onPress={() => openAccount(reporter.id)}
          >
            {note ? <Text selectable>{note}</Text> : null}
          </ListRow>
        </CardList>
      </Section>
      <Section title={t(`kinds.${kind}`)}>
        <Card variant="cream" padding="lg">
          <Text variant="label">{dotted(kind !== 'offering' && nameOf(author), offering.title)}</Text>
          <Text selectable tone={text ? 'plain' : 'muted'}>
            {text || t('noText')}
          </Text>
          {withdrawn && <Tag tone="wrong" icon="eye-off" label={t('withdrawn')} />}
        </Card>
        <CardList>
          <ListRow icon={kindIcons[kind]} title={t(`open.${kind}`)} onPress={() => router.push(placeOf(report))} />
          {kind !== 'offering' && (
            <ListRow
              icon="person"
              title={nameOf(author)}
              subtitle={t('author')}
              onPress={() => openAccount(author.id)}
            />
          )}
          <ListRow
            icon="briefcase"
            title={partner.name}
            onPress={() => router.push(`/admin/partners?id=${partner.id}`)}
          />
        </CardList>
      </Section>
    </>
  );
}

export function ReportPane({ id, onDecided }: { id: string; onDecided: () => void }): ReactElement {
  const query = useApiQuery('getReport', { id });
  return (
    <DetailPane
      onRefresh={query.refetch}
      footer={query.data?.state === 'open' && <Decisions report={query.data} onDecided={onDecided} />}
    >
      <Loaded query={query}>{(report) => <Details report={report} />}</Loaded>
    </DetailPane>
  );
}

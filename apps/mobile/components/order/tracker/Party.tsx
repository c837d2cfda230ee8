import type { DocumentProblem, Order } from '@sesafar/contract';
import { isBuyer } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadSheet } from '@/components/account/documents/UploadSheet';
import { Arrangements, hasArrangements } from '@/components/order/arrangements/Arrangements';
import { VisaTag } from '@/components/order/arrangements/VisaTag';
import { Avatar, Button, CardList, ListRow, Row, Section, Tag } from '@/components/ui';
import { useArrangements } from '@/hooks/order/use-arrangements';
import { formatDay } from '@/lib/dates';
import { openRequestOn } from '@/lib/order/leaving';

function DocumentTask({
  order,
  task,
  onMend,
}: {
  order: Order;
  task: DocumentProblem;
  onMend: () => void;
}): ReactElement {
  const { t } = useTranslation(['tracker', 'catalog', 'checkout']);
  const { type, reason, travellerName: name } = task;
  const document = type ? t(`catalog:documents.${type}`) : t('party.documents');
  const lacking = reason === 'missing' || reason === 'not_ready';
  const action = t(lacking ? 'checkout:problems.upload' : 'checkout:problems.replace');
  return (
    <Row wrap justify="between">
      <Tag
        tone="waiting"
        label={t(lacking ? 'party.due' : 'party.replaceBy', {
          document,
          day: formatDay(order.docsDueDate ?? order.startDate),
        })}
      />
      {type && (isBuyer(order.relation) || order.travels) && (
        <Button
          small
          variant="outline"
          label={action}
          accessibilityLabel={t('checkout:problems.mend', { action, document, name })}
          onPress={onMend}
        />
      )}
    </Row>
  );
}

/** Who goes and who has withdrawn, each with what is still wanted of them. */
export function Party({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation(['tracker', 'checkout']);
  const [mending, setMending] = useState<DocumentProblem>();
  const { travellers, withdrawn, documentTasks } = order;
  const arrangements = useArrangements(order);
  if (travellers.length === 0) return null;
  const leavingIds = openRequestOn(order)?.travellerIds ?? [];
  return (
    <Section title={t('checkout:travellers')}>
      <CardList>
        {travellers.map(({ id, name }) => {
          const tasks = documentTasks.filter(({ travellerId }) => travellerId === id);
          const arranged = arrangements.find(({ travellerId }) => travellerId === id);
          const visa = arranged && arranged.visaState !== 'not_started' && <VisaTag state={arranged.visaState} />;
          const particulars = tasks.map((task) => (
            <DocumentTask key={task.type ?? task.reason} order={order} task={task} onMend={() => setMending(task)} />
          ));
          if (arranged && hasArrangements(arranged))
            particulars.push(<Arrangements key="arranged" order={order} traveller={arranged} />);
          return (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              trailing={leavingIds.includes(id) ? <Tag tone="waiting" label={t('party.leaving')} /> : visa}
            >
              {particulars.length > 0 && particulars}
            </ListRow>
          );
        })}
        {withdrawn.map(({ id, name }) => (
          <ListRow
            key={id}
            tone="muted"
            icon="person-remove"
            title={name}
            trailing={<Tag label={t('party.withdrawn')} />}
          />
        ))}
      </CardList>
      {mending?.type && (
        <UploadSheet
          traveller={{ id: mending.travellerId, name: mending.travellerName }}
          type={mending.type}
          onClose={() => setMending(undefined)}
        />
      )}
    </Section>
  );
}

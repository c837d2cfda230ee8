import type { BulkReport, DepartureDetail } from '@sesafar/contract';
import { isActive } from '@sesafar/rules';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PaneFooter } from '@/components/console/DetailPane';
import { StatusTag } from '@/components/order/orders/StatusTag';
import { Button, CardList, ListRow, Notice, ReasonDialog, Row, Sheet, Text, toast, useWide } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { describeError } from '@/lib/describe-error';
import { dotted } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';

type BulkStep = DepartureDetail['steps'][number];

function LeftBehind({ order, refusal }: BulkReport['failed'][number]): ReactElement {
  const { t } = useTranslation(['departures', 'errors', 'orders']);

  function why(): string {
    const status = refusal === 'invalid_transition' ? order?.status : undefined;
    if (status === 'paid' || status === 'confirmed') return t(`bulk.why.${status}`);
    return status && !isActive(status) ? t('bulk.why.ended') : t(`errors:refusal.${refusal}`);
  }

  return (
    <ListRow
      title={order?.pilgrimName || t('orders:order')}
      subtitle={dotted(order?.code, why())}
      trailing={order && <StatusTag order={order} />}
    />
  );
}

/** The steps that a departure's orders take together, and afterwards the orders that could not. */
export function DepartureSteps({
  departure: { steps },
  pinned,
}: {
  departure: DepartureDetail;
  pinned?: boolean;
}): ReactElement {
  const { t } = useTranslation(['departures', 'moves']);
  const move = useApiMutation('moveOrders');
  // Holds the orders as they were when the partner was asked, so one that arrives meanwhile is not answered unseen.
  const [asked, setAsked] = useState<BulkStep>();
  const [report, setReport] = useState<BulkReport & { done: string }>();
  const orders = ({ length: count }: unknown[]): string => t('bulk.orders', { count });
  const deed = ({ step, orderIds }: BulkStep): string =>
    t('bulk.deed', { step: t(`moves:${step}.action`), orders: orders(orderIds) });
  const wide = useWide();
  const Frame = pinned ? PaneFooter : Fragment;

  function close(): void {
    setAsked(undefined);
    move.reset();
  }

  function take({ step, orderIds }: BulkStep, note: string): void {
    move.mutate(
      { step, orderIds, note },
      {
        onSuccess(outcome) {
          const done = t(`bulk.done.${step}`, { orders: orders(outcome.moved) });
          setAsked(undefined);
          if (outcome.failed.length > 0) setReport({ ...outcome, done });
          else toast(done);
        },
      },
    );
  }

  const rejects = asked?.step === 'reject';
  return (
    <>
      {steps.length > 0 && (
        <Frame>
          <Row wrap gap="md">
            {steps.map((bulk) => (
              <Button
                key={bulk.step}
                grow
                small={!pinned || !wide}
                variant={bulk.step === 'reject' ? 'dangerOutline' : 'primary'}
                label={deed(bulk)}
                onPress={whenOnline(() => setAsked(bulk))}
              />
            ))}
          </Row>
        </Frame>
      )}
      {asked && (
        <ReasonDialog
          visible
          title={t('bulk.question', { deed: deed(asked) })}
          body={t(`bulk.bodies.${asked.step}`)}
          label={rejects ? t('moves:reason') : t('bulk.note')}
          suggestions={rejects ? t('moves:rejectReasons', { returnObjects: true }) : undefined}
          optional={!rejects}
          danger={rejects}
          confirmLabel={deed(asked)}
          busy={move.isPending}
          error={move.error ? describeError(move.error) : undefined}
          onConfirm={(note) => take(asked, note)}
          onClose={() => !move.isPending && close()}
        >
          <Text variant="label">{asked.pilgrimNames.join(', ')}</Text>
        </ReasonDialog>
      )}
      {report && (
        <Sheet
          visible
          title={t('bulk.left', { orders: orders(report.failed) })}
          onClose={() => setReport(undefined)}
          footer={<Button label={t('bulk.understood')} onPress={() => setReport(undefined)} />}
        >
          {report.moved.length > 0 && <Notice tone="good" body={report.done} />}
          <CardList>
            {report.failed.map((failure) => (
              <LeftBehind key={failure.id} {...failure} />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}

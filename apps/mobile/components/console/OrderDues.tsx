import { calendarDate, type Order } from '@sesafar/contract';
import { addDays, type CalendarDate, type DueMatter, formatRupiah } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DueTag } from '@/components/order/balance/BalanceProgress';
import {
  Button,
  CardList,
  ChoiceChips,
  ConfirmButton,
  DateField,
  FormSheet,
  ListRow,
  Row,
  Text,
  toast,
  useField,
} from '@/components/ui';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { useOrderChange } from '@/hooks/order/use-orders';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatDate, formatDay, formatMoment } from '@/lib/dates';
import { whenOnline } from '@/lib/when-online';

const usualExtraDays = [3, 7, 14];

interface Due {
  matter: DueMatter;
  dueDate: CalendarDate;
  what: string;
}

function MoreTimeSheet({ order, due, onClose }: { order: Order; due: Due; onClose: () => void }): ReactElement {
  const { t } = useTranslation('dues', { keyPrefix: 'extend' });
  const today = useSaleDay();
  const [min, max] = [due.dueDate < today ? today : addDays(due.dueDate, 1), order.startDate];
  const hint = t('range', { from: formatDate(min), to: formatDate(max) });
  const form = useSchemaForm(z.object({ dueDate: calendarDate.refine((day) => day >= min && day <= max) }), {});
  const date = useField(form.control, 'dueDate');
  const extend = useOrderChange('extendOrder');
  const usual = usualExtraDays.map((days) => addDays(due.dueDate < today ? today : due.dueDate, days));
  return (
    <FormSheet
      form={form}
      title={t(`titles.${due.matter}`)}
      submitLabel={t('save')}
      onSubmit={({ dueDate }) =>
        extend.mutateAsync({ id: order.id, matter: due.matter, dueDate }).then(() => toast(t('done')))
      }
      onClose={onClose}
    >
      <DateField label={t('date')} {...{ min, max, hint }} {...date} error={date.error && hint} />
      <ChoiceChips
        label={t('usual')}
        options={usual.filter((day) => day <= max).map((value) => ({ value, label: formatDay(value) }))}
        value={date.value}
        onChange={date.onChange}
      />
    </FormSheet>
  );
}

/** What an order still owes, for its partner or an admin to remind of or give more time for. */
export function OrderDues({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['dues', 'catalog']);
  const remind = useOrderChange('remindOrder');
  const [extending, setExtending] = useState<Due>();
  const { balanceIdr, balanceDueDate, docsDueDate, laterDocs, startDate } = order;
  const documents = [...order.documentTasks, ...order.documentProblems].flatMap(({ type, travellerName }) =>
    type && laterDocs.includes(type) ? `${t(`catalog:documents.${type}`)}: ${travellerName}` : [],
  );
  const dues: Due[] = [];
  if (balanceIdr > 0 && balanceDueDate)
    dues.push({ matter: 'balance', dueDate: balanceDueDate, what: formatRupiah(balanceIdr) });
  if (documents.length > 0 && docsDueDate)
    dues.push({ matter: 'documents', dueDate: docsDueDate, what: documents.join('\n') });
  const reminded = order.history.filter(({ kind }) => kind === 'remind_due').at(-1);
  return (
    <CardList variant="outlined">
      {dues.map((due) => (
        <ListRow
          key={due.matter}
          title={t(`matters.${due.matter}`, { day: formatDay(due.dueDate) })}
          subtitle={
            <>
              <Text variant="small">{due.what}</Text>
              {due.matter === 'documents' && <DueTag dueDate={due.dueDate} />}
            </>
          }
          action={
            due.dueDate < startDate && (
              <Button
                variant="link"
                label={t('extend.action')}
                accessibilityLabel={t(`extend.titles.${due.matter}`)}
                onPress={whenOnline(() => setExtending(due))}
              />
            )
          }
        />
      ))}
      <Row wrap justify="between" paddingY="md">
        <Text variant="caption" tone="muted">
          {reminded ? t('reminded', { when: formatMoment(reminded.at) }) : t('notReminded')}
        </Text>
        <ConfirmButton
          small
          icon="notifications"
          {...t('remind', { returnObjects: true })}
          onConfirm={() => remind.mutateAsync({ id: order.id })}
        />
        {extending && <MoreTimeSheet order={order} due={extending} onClose={() => setExtending(undefined)} />}
      </Row>
    </CardList>
  );
}

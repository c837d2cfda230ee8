import { broadcastDetails, type BookedDeparture, type Parsed } from '@sesafar/contract';
import { broadcastAudiences, broadcastTargets, type BroadcastAudience } from '@sesafar/rules';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationCard } from '@/components/account/notifications/NotificationCard';
import {
  Button,
  Card,
  CardList,
  ChoiceChips,
  ConfirmDialog,
  Field,
  IconText,
  ListRow,
  SelectField,
  TextField,
  toast,
  useField,
} from '@/components/ui';
import { useAudienceCount } from '@/hooks/console/admin/use-broadcasts';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatDate } from '@/lib/dates';
import { describeError } from '@/lib/describe-error';
import { dotted } from '@/lib/figures';
import { serverNow } from '@/lib/server-clock';
import { blankBroadcast, useBroadcastDraft } from '@/stores/broadcast-draft';
import { DepartureSheet } from './DepartureSheet';

export function BroadcastForm(): ReactElement {
  const { t } = useTranslation('broadcast');
  const form = useSchemaForm(broadcastDetails, useBroadcastDraft.getState().draft);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => useBroadcastDraft.setState({ draft: values }),
      }),
    [form],
  );
  const audience = useField(form.control, 'audience');
  const slot = useField(form.control, 'slotId');
  const departureName = useBroadcastDraft((saved) => saved.departureName);
  const [choosing, setChoosing] = useState(false);
  const counted = useAudienceCount({ audience: audience.value, slotId: slot.value ?? undefined });
  const sending = useApiMutation('sendBroadcast');
  const [checked, setChecked] = useState<Parsed<'sendBroadcast'>>();
  const count = counted.data?.recipientCount;
  const uncounted = counted.error ? describeError(counted.error) : t('counting');

  function sendTo(group: BroadcastAudience, departure?: BookedDeparture): void {
    audience.onChange(group);
    slot.onChange(departure?.id ?? null);
    if (departure)
      useBroadcastDraft.setState({ departureName: dotted(departure.title, formatDate(departure.startDate)) });
    setChoosing(false);
  }

  function stopAsking(): void {
    sending.reset();
    setChecked(undefined);
  }

  function onSuccess(): void {
    stopAsking();
    form.reset(blankBroadcast);
    toast(t('started'));
  }

  return (
    <Card variant="outlined" padding="lg" gap="lg">
      <Field label={t('audience')}>
        <ChoiceChips
          label={t('audience')}
          options={[...broadcastAudiences, 'departure' as const].map((value) => ({
            value,
            label: t(`audiences.${value}`),
          }))}
          value={slot.value ? 'departure' : audience.value}
          onChange={(chosen) => (chosen === 'departure' ? setChoosing(true) : sendTo(chosen))}
        />
        {slot.value ? (
          <CardList variant="pale">
            <ListRow
              icon="airplane"
              title={departureName}
              subtitle={t('departure.hint')}
              onPress={() => setChoosing(true)}
            />
          </CardList>
        ) : null}
        {choosing && (
          <DepartureSheet onChoose={(departure) => sendTo('everyone', departure)} onClose={() => setChoosing(false)} />
        )}
        <IconText role="status" icon="people" variant="small">
          {count === undefined ? uncounted : t('recipients', { count })}
        </IconText>
      </Field>
      <TextField label={t('heading')} {...useField(form.control, 'title')} />
      <TextField multiline label={t('body')} hint={t('bodyHint')} {...useField(form.control, 'body')} />
      <SelectField
        label={t('target')}
        options={broadcastTargets.map((value) => ({ value, label: t(`targets.${value}`) }))}
        {...useField(form.control, 'target')}
      />
      <Button
        icon="megaphone"
        label={t('review')}
        disabled={!count}
        onPress={() => void form.handleSubmit((details) => setChecked(details))()}
      />
      {checked && (
        <ConfirmDialog
          visible
          title={t('confirm.title', { count: count ?? 0 })}
          body={t('confirm.body')}
          confirmLabel={t('confirm.action')}
          busy={sending.isPending}
          error={sending.error ? describeError(sending.error) : undefined}
          onConfirm={() => sending.mutate(checked, { onSuccess })}
          onClose={stopAsking}
        >
          <NotificationCard
            notification={{ ...checked, read: false, createdAt: new Date(serverNow()).toISOString() }}
          />
        </ConfirmDialog>
      )}
    </Card>
  );
}

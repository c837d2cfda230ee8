import { type CompanionGroup, invalidField, meetingPlan, type Parsed } from '@sesafar/contract';
import { type CalendarDate, doubtsAboutMeeting, type MeetingTime } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateField, Dialog, FormSheet, Text, TextField, useField } from '@/components/ui';
import { useGroupChange } from '@/hooks/umrah/use-groups';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { dotted } from '@/lib/figures';
import { serverNow } from '@/lib/server-clock';
import { meetingDay, meetingTime } from '@/lib/umrah/group-words';

interface Question {
  typed: MeetingTime;
  readings: MeetingTime[];
  answer: (meant: MeetingTime | undefined) => void;
}

function WhichTime({ typed, readings, answer }: Question): ReactElement {
  const { t } = useTranslation('groups', { keyPrefix: 'meeting' });
  const passed = !readings.some(({ date, time }) => date === typed.date && time === typed.time);
  return (
    <Dialog visible title={t('which')} onClose={() => answer(undefined)}>
      <Text tone="muted">{t(passed ? 'hasPassed' : 'nightOrDay', { time: meetingTime(typed) })}</Text>
      {readings.map((reading) => (
        <Button
          key={reading.time}
          variant="outline"
          label={dotted(meetingTime(reading), meetingDay(reading))}
          onPress={() => answer(reading)}
        />
      ))}
    </Dialog>
  );
}

interface MeetingSheetProps {
  group: CompanionGroup;
  today: CalendarDate;
  onClose: () => void;
}

export function MeetingSheet({ group: { id, meeting }, today, onClose }: MeetingSheetProps): ReactElement {
  const { t } = useTranslation('groups', { keyPrefix: 'meeting' });
  const coming = meeting && meeting.date >= today ? meeting : undefined;
  const form = useSchemaForm(meetingPlan, coming ?? { place: '', date: today, time: '', note: '' });
  const sending = useGroupChange('setMeeting');
  const [question, setQuestion] = useState<Question>();

  async function send(plan: Omit<Parsed<'setMeeting'>, 'id'>): Promise<void> {
    const readings = doubtsAboutMeeting({ date: plan.date, time: form.getValues('time') }, new Date(serverNow()));
    const meant =
      readings.length > 0
        ? await new Promise<MeetingTime | undefined>((answer) => setQuestion({ typed: plan, readings, answer }))
        : plan;
    setQuestion(undefined);
    if (!meant) throw invalidField('time', 'It is still in doubt');
    await sending.mutateAsync({ id, ...plan, ...meant });
  }

  return (
    <FormSheet form={form} title={t('title')} submitLabel={t('send')} onSubmit={send} onClose={onClose}>
      <TextField label={t('place')} hint={t('placeHint')} {...useField(form.control, 'place')} />
      <DateField label={t('day')} min={today} {...useField(form.control, 'date')} />
      <TextField label={t('time')} hint={t('timeHint')} inputMode="decimal" {...useField(form.control, 'time')} />
      <TextField label={t('note')} multiline {...useField(form.control, 'note')} />
      {question && <WhichTime {...question} />}
    </FormSheet>
  );
}

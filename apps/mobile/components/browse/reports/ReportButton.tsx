import { type Input, newReport } from '@sesafar/contract';
import { reportReasons } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Field,
  FormSheet,
  IconButton,
  RadioGroup,
  Row,
  Text,
  TextField,
  toast,
  useField,
} from '@/components/ui';
import { useSignedIn } from '@/hooks/account/use-signed-in';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useUser } from '@/hooks/use-session';
import { whenOnline } from '@/lib/when-online';

type Subject = Pick<Input<'sendReport'>, 'kind' | 'subjectId' | 'seq'>;

function ReportSheet({ subject, onClose }: { subject: Subject; onClose: () => void }): ReactElement {
  const { t } = useTranslation('report');
  const form = useSchemaForm(newReport, { ...subject, note: '' });
  const sending = useApiMutation('sendReport', { onSuccess: () => toast(t('sent')) });
  const reason = useField(form.control, 'reason');
  return (
    <FormSheet
      form={form}
      title={t(`action.${subject.kind}`)}
      submitLabel={t('send')}
      onSubmit={sending.mutateAsync}
      onClose={onClose}
    >
      <Text variant="small" tone="muted">
        {t('who')}
      </Text>
      <Field label={t('why')} error={reason.error}>
        <RadioGroup
          {...reason}
          label={t('why')}
          options={reportReasons.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        />
      </Field>
      <TextField multiline label={t('note')} {...useField(form.control, 'note')} />
    </FormSheet>
  );
}

/** A flag beside a review or a message, and a link on an offering's page. A guest signs in first. */
export function ReportButton({ subject }: { subject: Subject }): ReactElement | null {
  const { t } = useTranslation('report');
  const user = useUser();
  const whenSignedIn = useSignedIn();
  const [open, setOpen] = useState(false);
  if (user?.role === 'admin') return null;
  const button = {
    icon: 'flag-outline',
    label: t(`action.${subject.kind}`),
    onPress: whenSignedIn(whenOnline(() => setOpen(true))),
  } as const;
  return (
    <>
      {subject.kind === 'offering' ? (
        <Row>
          <Button variant="link" {...button} />
        </Row>
      ) : (
        <IconButton size="sm" tone="muted" {...button} />
      )}
      {open && <ReportSheet subject={subject} onClose={() => setOpen(false)} />}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileChooser } from '@/components/account/documents/FileChooser';
import { FilePreview } from '@/components/account/documents/FilePreview';
import { Button, ChoiceChips, Field, IconText, Row, TextField } from '@/components/ui';
import type { PickedFile } from '@/platform/types/file-picker';

const topics = ['health', 'visa', 'family', 'other'] as const;

/** Leaves room for the topic within what the API takes. */
export const LONGEST_REASON = 900;

export interface Reason {
  topic?: (typeof topics)[number];
  text: string;
  letter?: PickedFile;
}

interface ReasonFieldsProps {
  value: Reason;
  onChange: (reason: Reason) => void;
  error: string | undefined;
  /** Of the letter, while it is being sent. */
  progress: number | undefined;
}

export function ReasonFields({ value, onChange, error, progress }: ReasonFieldsProps): ReactElement {
  const { t } = useTranslation('moves');
  const [attaching, setAttaching] = useState(false);
  const { topic, text, letter } = value;
  const change = (part: Partial<Reason>): void => onChange({ ...value, ...part });
  return (
    <>
      <ChoiceChips
        label={t('reason')}
        options={topics.map((name) => ({ value: name, label: t(`ask.topics.${name}`) }))}
        value={topic}
        onChange={(chosen) => change({ topic: chosen })}
      />
      <TextField
        hideLabel
        label={t('ask.more')}
        placeholder={t('ask.more')}
        maxLength={LONGEST_REASON}
        value={text}
        onChange={(typed) => change({ text: typed })}
        error={error}
      />
      {letter && <FilePreview file={letter} progress={progress} onChange={() => change({ letter: undefined })} />}
      {!letter && attaching && (
        <Field label={t('ask.letter')}>
          <FileChooser onPicked={(file) => change({ letter: file })} />
        </Field>
      )}
      {!attaching && (
        <Row>
          <Button variant="link" icon="attach" label={t('ask.attach')} onPress={() => setAttaching(true)} />
        </Row>
      )}
      <IconText icon="lock-closed">{t('ask.privacy')}</IconText>
    </>
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ChoiceChips } from './ChipRow';
import { Row } from './Layout';
import { Notice } from './Notice';
import { Dialog } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const LONGEST_REASON = 500;

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  body?: string;
  /** Names the deed, as in "Delete photo". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Why the last try failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  body,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  error,
  onConfirm,
  children,
  ...dialog
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation('kit');
  const footer = (
    <>
      {error ? <Notice tone="wrong" body={error} /> : null}
      <Row wrap>
        <Button grow variant="outline" label={cancelLabel ?? t('notNow')} onPress={dialog.onClose} />
        <Button grow variant={danger ? 'danger' : 'primary'} label={confirmLabel} busy={busy} onPress={onConfirm} />
      </Row>
    </>
  );
  return (
    <Dialog {...dialog} footer={footer}>
      {body ? <Text tone="muted">{body}</Text> : null}
      {children}
    </Dialog>
  );
}

interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm'> {
  label: string;
  /** Common reasons, each a chip that fills the field. */
  suggestions?: readonly string[];
  optional?: boolean;
  maxLength?: number;
  onConfirm: (reason: string) => void;
}

/** What was typed survives a close. Give it a `key` to start afresh for another subject. */
export function ReasonDialog({
  label,
  suggestions,
  optional,
  maxLength = LONGEST_REASON,
  onConfirm,
  children,
  ...dialog
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation('kit');
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const missing = !optional && reason.trim() === '';
  return (
    <ConfirmDialog {...dialog} onConfirm={() => (missing ? setTried(true) : onConfirm(reason.trim()))}>
      {children}
      {suggestions && (
        <ChoiceChips
          label={t('commonReasons')}
          options={suggestions.map((text) => ({ value: text, label: text }))}
          value={reason}
          onChange={setReason}
        />
      )}
      <TextField
        multiline
        label={label}
        value={reason}
        onChange={setReason}
        maxLength={maxLength}
        error={tried && missing ? t('reasonNeeded') : undefined}
      />
    </ConfirmDialog>
  );
}

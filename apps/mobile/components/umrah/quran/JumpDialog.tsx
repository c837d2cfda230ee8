import { asciiDigits } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, TextField } from '@/components/ui';

/** An ayah or a page, from 1 to `last`. */
export interface JumpTarget {
  title: string;
  label: string;
  last: number;
  /** The error for any other number. */
  outside: string;
  onJump: (number: number) => void;
}

export function JumpDialog({
  title,
  label,
  last,
  outside,
  onJump,
  onClose,
}: JumpTarget & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('quran');
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<string>();
  const jump = (): void => {
    const number = Number(asciiDigits(typed));
    if (!Number.isInteger(number) || number < 1 || number > last) return setRefused(typed);
    onJump(number);
    onClose();
  };
  return (
    <Dialog visible title={title} onClose={onClose} footer={<Button label={t('jump.action')} onPress={jump} />}>
      <TextField
        autoFocus
        inputMode="numeric"
        label={label}
        error={refused === typed ? outside : undefined}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={jump}
      />
    </Dialog>
  );
}

import { isRefusal, type Output, signInCode } from '@sesafar/contract';
import { CODE_MINUTES, targetKind, TRIES_PER_CODE } from '@sesafar/rules';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Notice, Row, TextField, useField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { describeError } from '@/lib/describe-error';
import { ResendButton } from './ResendButton';

const schema = z.object({ code: signInCode });

interface CodeEntryProps {
  sent: Output<'requestCode'>;
  label: string;
  submitLabel: string;
  onSubmit: (proof: { target: string; code: string }) => Promise<unknown>;
  onChangeTarget: () => void;
}

/** Takes the code that was sent, and tries it as soon as it is whole. */
export function CodeEntry({ sent, label, submitLabel, onSubmit, onChangeTarget }: CodeEntryProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'code' });
  const form = useSchemaForm(schema, { code: '' });
  const field = useField(form.control, 'code');
  const [wrongTries, setWrongTries] = useState(0);
  const attempt = useMutation({
    mutationFn: (code: string) => onSubmit({ target: sent.target, code }),
    onError: (error) => isRefusal(error, 'invalid_code') && setWrongTries((tries) => tries + 1),
  });
  const failure = attempt.error ? describeError(attempt.error) : undefined;
  const wrongCode = isRefusal(attempt.error, 'invalid_code');

  function submit(): void {
    if (!attempt.isPending) void form.handleSubmit(({ code }) => attempt.mutate(code))();
  }

  function type(text: string): void {
    field.onChange(text);
    if (attempt.isError) attempt.reset();
    if (signInCode.safeParse(text).success) submit();
  }

  function startAgain(): void {
    setWrongTries(0);
    type('');
  }

  return (
    <>
      {sent.delayed && <Notice tone="waiting" body={t('delayed')} />}
      <TextField
        code
        autoFocus
        label={label}
        hint={t('hint', { minutes: CODE_MINUTES })}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        {...field}
        onChange={type}
        error={wrongCode ? failure : field.error}
      />
      {failure && !wrongCode ? <Notice tone="wrong" body={failure} /> : null}
      {wrongTries >= TRIES_PER_CODE && <Notice tone="wrong" body={t('usedUp', { tries: TRIES_PER_CODE })} />}
      <Button label={submitLabel} busy={attempt.isPending} onPress={submit} />
      <Row wrap gap="none" justify="between">
        <Button variant="link" label={t(`change.${targetKind(sent.target)}`)} onPress={onChangeTarget} />
        <ResendButton sent={sent} onResent={startAgain} />
      </Row>
    </>
  );
}

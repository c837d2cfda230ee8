import { isRefusal, signInCode, type Output } from '@sesafar/contract';
import { CODE_MINUTES, targetKind } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Column, Notice, Row, Text, TextField, useBackButton, useField } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useVerifyCode } from '@/hooks/use-session';
import { formatTarget } from '@/lib/contact-words';
import { describeError } from '@/lib/describe-error';
import { ResendButton } from './ResendButton';

const schema = z.object({ code: signInCode });

export function CodeForm({ sent, onBack }: { sent: Output<'requestCode'>; onBack: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const { WelcomeFooter } = useServices();
  const { target } = sent;
  const kind = targetKind(target);
  const form = useSchemaForm(schema, { code: '' });
  const field = useField(form.control, 'code');
  const verify = useVerifyCode();
  const failure = verify.error ? describeError(verify.error) : undefined;
  const wrongCode = isRefusal(verify.error, 'invalid_code');
  useBackButton(() => {
    onBack();
    return true;
  });

  function submit(): void {
    if (!verify.isPending) void form.handleSubmit(({ code }) => verify.mutate({ target, code }))();
  }

  function type(text: string): void {
    field.onChange(text);
    if (verify.isError) verify.reset();
    if (signInCode.safeParse(text).success) submit();
  }

  return (
    <Column gap="md">
      <Column gap="xxs">
        <Text variant="title" level={1} align="center">
          {t('code.title')}
        </Text>
        <Text tone="muted" align="center">
          {t('code.sentTo')}
        </Text>
        <Text strong align="center">
          {formatTarget(target)}
        </Text>
      </Column>
      <TextField
        code
        autoFocus
        label={t('code.label')}
        hint={t('code.hint', { minutes: CODE_MINUTES })}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        {...field}
        onChange={type}
        error={wrongCode ? failure : field.error}
      />
      {failure && !wrongCode ? <Notice tone="wrong" body={failure} /> : null}
      <Button label={t('code.signIn')} busy={verify.isPending} onPress={submit} />
      <Row wrap gap="none" justify="between">
        <Button variant="link" label={t(`code.change.${kind}`)} onPress={onBack} />
        <ResendButton sent={sent} onResent={() => type('')} />
      </Row>
      {WelcomeFooter && <WelcomeFooter target={target} fill={type} />}
    </Column>
  );
}

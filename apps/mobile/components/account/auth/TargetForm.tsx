import { email, phone, type Input, type Output } from '@sesafar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Column, Notice, Segments, TextField, useField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useRequestCode, useSignInOptions } from '@/hooks/use-session';
import { describeError } from '@/lib/describe-error';
import { HOME_PREFIX, PhoneField, withPrefix } from './PhoneField';

const kinds = ['phone', 'email'] as const;
type Kind = (typeof kinds)[number];

/** The field that is not on show keeps its text, and is neither checked nor sent. */
function schemaFor(kind: Kind, prefix: string): z.ZodType<Input<'requestCode'>, Record<Kind, string>> {
  const unused = z.string().transform(() => undefined);
  const prefixed = z.string().transform((typed) => withPrefix(typed, prefix));
  return kind === 'email'
    ? z.object({ email, phone: unused })
    : z.object({ email: unused, phone: prefixed.pipe(phone) });
}

export function TargetForm({ onSent }: { onSent: (sent: Output<'requestCode'>) => void }): ReactElement {
  const { t } = useTranslation('auth');
  const prefixes = useSignInOptions().data?.phonePrefixes ?? [HOME_PREFIX];
  const [chosenKind, setKind] = useState<Kind>('phone');
  const [chosenPrefix, setPrefix] = useState<string>();
  const kind = prefixes.length > 0 ? chosenKind : 'email';
  const prefix = chosenPrefix ?? prefixes[0] ?? HOME_PREFIX;

  const form = useSchemaForm(schemaFor(kind, prefix), { phone: '', email: '' });
  const phoneField = useField(form.control, 'phone');
  const emailField = useField(form.control, 'email');
  const request = useRequestCode();
  const submit = (): void => void form.handleSubmit(send)();
  const sendOnEnter = { enterKeyHint: 'send', onSubmitEditing: request.isPending ? undefined : submit } as const;

  function send(to: Input<'requestCode'>): void {
    request.mutate(to, { onSuccess: onSent });
  }

  function chooseKind(next: Kind): void {
    request.reset();
    setKind(next);
  }

  return (
    <Column gap="md">
      {prefixes.length > 0 && (
        <Segments
          label={t('signInWith')}
          options={kinds.map((value) => ({ value, label: t(value) }))}
          value={kind}
          onChange={chooseKind}
        />
      )}
      {kind === 'phone' ? (
        <PhoneField
          label={t('phoneNumber')}
          prefix={prefix}
          prefixes={prefixes}
          onPrefixChange={setPrefix}
          {...sendOnEnter}
          {...phoneField}
        />
      ) : (
        <TextField
          label={t('emailAddress')}
          placeholder={t('emailExample')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...sendOnEnter}
          {...emailField}
        />
      )}
      {request.error && <Notice tone="wrong" body={describeError(request.error)} />}
      <Button label={t('sendCode')} busy={request.isPending} onPress={submit} />
    </Column>
  );
}

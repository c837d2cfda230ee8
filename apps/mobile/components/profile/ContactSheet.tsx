import { email, isRefusal, type Output, phone, signInCode } from '@sesafar/contract';
import { CODE_MINUTES } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ResendButton } from '@/components/auth/ResendButton';
import { Button, Notice, Row, Sheet, Text, TextField, toast, useField } from '@/components/ui';
import { useChangeContact } from '@/hooks/use-account';
import { showRefusal, useSchemaForm } from '@/hooks/use-schema-form';
import { useRequestCode } from '@/hooks/use-session';
import { formatTarget } from '@/lib/contact-words';
import { describeError } from '@/lib/describe-error';

const targets = { email: z.object({ target: email }), phone: z.object({ target: phone }) };
const proof = z.object({ code: signInCode });

export type ContactKind = keyof typeof targets;

interface ContactSheetProps {
  kind: ContactKind;
  title: string;
  onClose: () => void;
}

function CodeStep({
  kind,
  sent,
  onBack,
  onClose,
}: Omit<ContactSheetProps, 'title'> & { sent: Output<'requestCode'>; onBack: () => void }): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const form = useSchemaForm(proof, { code: '' });
  const { errors, isSubmitting } = form.formState;
  const change = useChangeContact();

  const submit = form.handleSubmit(async ({ code }) => {
    try {
      await change.mutateAsync({ target: sent.target, code });
      toast(t(`contact.saved.${kind}`));
      onClose();
    } catch (error) {
      form.setError(isRefusal(error, 'invalid_code') ? 'code' : 'root', { message: describeError(error) });
    }
  });

  return (
    <>
      <Text variant="small" tone="muted">
        {t('contact.sentTo', { target: formatTarget(sent.target) })}
      </Text>
      <TextField
        code
        autoFocus
        label={t('contact.code')}
        hint={t('auth:code.hint', { minutes: CODE_MINUTES })}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => void submit()}
        {...useField(form.control, 'code')}
      />
      {errors.root && <Notice tone="wrong" body={errors.root.message} />}
      <Button label={t('contact.confirm')} busy={isSubmitting} onPress={() => void submit()} />
      <Row wrap gap="none" justify="between">
        <Button variant="link" label={t(`auth:code.change.${kind}`)} onPress={onBack} />
        <ResendButton sent={sent} onResent={() => form.reset()} />
      </Row>
    </>
  );
}

/** Adds or changes a phone or an e-mail address, by a code sent to it. It shows for as long as it is mounted. */
export function ContactSheet({ kind, title, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const [sent, setSent] = useState<Output<'requestCode'>>();
  const form = useSchemaForm(targets[kind], { target: '' });
  const field = useField(form.control, 'target');
  const { errors, isSubmitting } = form.formState;
  const request = useRequestCode();
  const submit = form.handleSubmit(({ target }) =>
    request.mutateAsync({ [kind]: target }).then(setSent, (error: unknown) => showRefusal(form, error)),
  );
  const keyboard =
    kind === 'phone'
      ? ({
          label: t('auth:phoneNumber'),
          placeholder: `0${t('auth:phoneExample')}`,
          inputMode: 'tel',
          autoComplete: 'tel',
        } as const)
      : ({
          label: t('auth:emailAddress'),
          placeholder: t('auth:emailExample'),
          inputMode: 'email',
          autoComplete: 'email',
        } as const);

  return (
    <Sheet visible title={title} onClose={onClose}>
      {sent ? (
        <CodeStep kind={kind} sent={sent} onBack={() => setSent(undefined)} onClose={onClose} />
      ) : (
        <>
          <TextField
            autoFocus
            hint={t('contact.intro')}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => void submit()}
            {...keyboard}
            {...field}
          />
          {errors.root && <Notice tone="wrong" body={errors.root.message} />}
          <Button label={t('auth:sendCode')} busy={isSubmitting} onPress={() => void submit()} />
        </>
      )}
    </Sheet>
  );
}

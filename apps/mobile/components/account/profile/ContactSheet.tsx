import { email, type Input, type Output, phone } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CodeEntry } from '@/components/account/auth/CodeEntry';
import { Button, Notice, Sheet, Text, TextField, toast, useField } from '@/components/ui';
import { useChangeContact } from '@/hooks/account/use-account';
import { showRefusal, useSchemaForm } from '@/hooks/use-schema-form';
import { useRequestCode } from '@/hooks/use-session';
import { formatTarget } from '@/lib/account/contact-words';

const targets = { email: z.object({ target: email }), phone: z.object({ target: phone }) };

export type ContactKind = keyof typeof targets;

interface ContactSheetProps {
  kind: ContactKind;
  replaces: boolean;
  title: string;
  onClose: () => void;
}

/** Adds or changes a phone or an e-mail address, by a code sent to it. It shows for as long as it is mounted. */
export function ContactSheet({ kind, replaces, title, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const [sent, setSent] = useState<Output<'requestCode'>>();
  const form = useSchemaForm(targets[kind], { target: '' });
  const field = useField(form.control, 'target');
  const { errors, isSubmitting } = form.formState;
  const request = useRequestCode();
  const change = useChangeContact();
  const submit = form.handleSubmit(({ target }) =>
    request.mutateAsync({ [kind]: target }).then(setSent, (error: unknown) => showRefusal(form, error)),
  );

  async function save(proof: Input<'changeContact'>): Promise<void> {
    await change.mutateAsync(proof);
    toast(t(`contact.saved.${kind}`));
    onClose();
  }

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
        <>
          <Text variant="small" tone="muted">
            {t('contact.sentTo', { target: formatTarget(sent.target) })}
          </Text>
          <CodeEntry
            sent={sent}
            label={t('contact.code')}
            submitLabel={t('contact.confirm')}
            onSubmit={save}
            onChangeTarget={() => setSent(undefined)}
          />
        </>
      ) : (
        <>
          <TextField
            autoFocus
            hint={replaces ? `${t('contact.intro')} ${t('contact.endsOthers')}` : t('contact.intro')}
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

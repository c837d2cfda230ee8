import { personalDetails } from '@sesafar/contract';
import { isOneWordName } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Field, Notice, RadioCard, Text, TextField, useField } from '@/components/ui';
import { useBackend } from '@/contexts/backend';
import { useInvitationPage } from '@/hooks/account/use-invitation-page';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useIsBooker, useUpdateMe } from '@/hooks/use-session';
import { APPLICATION_PAGE, JOIN_PAGE } from '@/lib/consoles';
import { describeError } from '@/lib/describe-error';

const schema = personalDetails.pick({ name: true });

export function NewUserForm(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'profile' });
  const form = useSchemaForm(schema, { name: '' });
  const name = useField(form.control, 'name');
  const application = useTranslation('application').t;
  // Everyone starts as a pilgrim. Choosing to be a partner only changes where Welcome leads next.
  const { next } = useLocalSearchParams<{ next?: string }>();
  const applying = next === APPLICATION_PAGE;
  const [nextAsPilgrim] = useState(applying ? undefined : next);
  const choosesRole = useIsBooker() && next !== JOIN_PAGE;
  const invitedTo = useInvitationPage();
  useEffect(() => {
    if (invitedTo && !next) router.setParams({ next: invitedTo });
  }, [invitedTo, next]);
  const update = useUpdateMe();
  // Not `useSignOut`, which starts afresh: the other account is on its way to the same place.
  const { signOut } = useBackend().auth;
  const submit = (): void => void form.handleSubmit((details) => update.mutate(details))();

  return (
    <Column gap="lg">
      <Text variant="title" level={1} align="center">
        {t('title')}
      </Text>
      <TextField
        autoFocus
        label={t('name')}
        hint={t(isOneWordName(name.value) ? 'oneWordHint' : 'nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
        {...name}
      />
      {choosesRole && (
        <Field label={t('role')}>
          <Column role="radiogroup" aria-label={t('role')}>
            <RadioCard
              label={t('pilgrim')}
              hint={t('pilgrimHint')}
              selected={!applying}
              onPress={() => router.setParams({ next: nextAsPilgrim })}
            />
            <RadioCard
              label={application('role')}
              hint={application('roleHint')}
              selected={applying}
              onPress={() => router.setParams({ next: APPLICATION_PAGE })}
            />
          </Column>
        </Field>
      )}
      {update.error && <Notice tone="wrong" body={describeError(update.error)} />}
      <Column gap="xs">
        <Button label={t('continue')} busy={update.isPending} onPress={submit} />
        <Button variant="link" label={t('otherAccount')} onPress={() => void signOut()} />
      </Column>
    </Column>
  );
}

import type { User } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, ListRow, Section } from '@/components/ui';
import { useSignInOptions } from '@/hooks/use-session';
import { formatTarget } from '@/lib/account/contact-words';
import { whenOnline } from '@/lib/when-online';
import { type ContactKind, ContactSheet } from './ContactSheet';
import { RemovePhoneDialog } from './RemovePhoneDialog';

export function Contacts({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const [changing, setChanging] = useState<ContactKind>();
  const [removing, setRemoving] = useState(false);
  const sendsSms = useSignInOptions().data?.phonePrefixes.length !== 0;
  const kinds: ContactKind[] = sendsSms || user.phone ? ['phone', 'email'] : ['email'];
  const titleOf = (kind: ContactKind): string => t(`contact.${user[kind] ? 'changing' : 'adding'}.${kind}`);

  return (
    <Section title={t('signIn')} hint={sendsSms && !(user.phone && user.email) ? t('signInHint') : undefined}>
      <CardList>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            icon={kind === 'phone' ? 'call' : 'mail'}
            title={t(`auth:${kind}`)}
            subtitle={user[kind] ? formatTarget(user[kind]) : t('notGiven')}
            action={
              <Button
                small
                variant="outline"
                label={t(user[kind] ? 'contact.change' : 'contact.add')}
                accessibilityLabel={titleOf(kind)}
                onPress={whenOnline(() => setChanging(kind))}
              />
            }
          />
        ))}
        {user.phone && user.email ? (
          <ListRow
            icon="trash"
            title={t('removePhone.action')}
            subtitle={t('removePhone.hint')}
            onPress={whenOnline(() => setRemoving(true))}
          />
        ) : null}
      </CardList>
      {removing && <RemovePhoneDialog onClose={() => setRemoving(false)} />}
      {changing && (
        <ContactSheet
          kind={changing}
          replaces={user[changing] !== null}
          title={titleOf(changing)}
          onClose={() => setChanging(undefined)}
        />
      )}
    </Section>
  );
}

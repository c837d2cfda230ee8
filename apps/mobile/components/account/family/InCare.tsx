import type { Traveller } from '@sesafar/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TravellerSheet } from '@/components/account/travellers/TravellerSheet';
import { ActionButton, Avatar, Button, CardList, ConfirmDialog, ListRow, Row, Section } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { onDeviceClock } from '@/lib/device-zone';
import { dotted } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';

function TravellerCard({ traveller }: { traveller: Traveller }): ReactElement {
  const { t } = useTranslation(['family', 'traveller']);
  const [editing, setEditing] = useState(false);
  const remove = useApiMutation('removeTraveller');
  const { id, name, kinship, gender, birthDate } = traveller;
  const about = dotted(
    kinship || (gender && t(`traveller:genders.${gender}`)),
    birthDate && t('care.age', { count: onDeviceClock(Date.now()).diff(onDeviceClock(birthDate), 'year') }),
  );

  return (
    <CardList role="group" aria-label={name}>
      <ListRow leading={<Avatar name={name} />} title={name} subtitle={about || undefined} />
      <Row wrap gap="md" justify="between" paddingY="md">
        <Row wrap shrink>
          <Button
            small
            variant="outline"
            label={t('care.documents')}
            onPress={() => router.push(`/documents?traveller=${id}`)}
          />
          <Button small variant="outline" label={t('traveller:edit')} onPress={whenOnline(() => setEditing(true))} />
        </Row>
        <ActionButton small variant="link" label={t('care.remove')} done={t('care.removed', { name })}>
          {({ dialog, follow }) => (
            <ConfirmDialog
              {...dialog}
              danger
              title={t('care.removeTitle', { name })}
              body={t('care.removeBody')}
              confirmLabel={t('care.remove')}
              onConfirm={() => follow(remove.mutateAsync({ id }))}
            />
          )}
        </ActionButton>
        {editing && <TravellerSheet traveller={traveller} onClose={() => setEditing(false)} />}
      </Row>
    </CardList>
  );
}

export function InCare({ travellers }: { travellers: Traveller[] }): ReactElement {
  const { t } = useTranslation(['family', 'traveller']);
  const [adding, setAdding] = useState(false);
  const onPress = whenOnline(() => setAdding(true));
  return (
    <Section
      title={t('care.title')}
      hint={t('care.hint')}
      action={
        travellers.length > 0
          ? { icon: 'add', label: t('care.add'), accessibilityLabel: t('traveller:add'), onPress }
          : undefined
      }
    >
      {travellers.map((traveller) => (
        <TravellerCard key={traveller.id} traveller={traveller} />
      ))}
      {travellers.length === 0 && (
        <Button variant="outline" icon="person-add-outline" label={t('traveller:add')} onPress={onPress} />
      )}
      {adding && <TravellerSheet onClose={() => setAdding(false)} />}
    </Section>
  );
}

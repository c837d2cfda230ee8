import type { CompanionGroup, Traveller } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, CheckboxRow, Notice, Row, Sheet, Text } from '@/components/ui';
import { useGroupChange } from '@/hooks/umrah/use-groups';
import { useTravellers } from '@/hooks/use-party';
import { useIsBooker } from '@/hooks/use-session';
import { describeError } from '@/lib/describe-error';
import { whenOnline } from '@/lib/when-online';
import { accountIdOf, useSession } from '@/stores/session';

function WardsSheet({
  group,
  inCare,
  onClose,
}: {
  group: CompanionGroup;
  inCare: Traveller[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('groups', { keyPrefix: 'wards' });
  const [ticked, setTicked] = useState(() => Object.fromEntries(group.roll.map(({ id }) => [id, true])));
  const saving = useGroupChange('setGroupWards');
  const travellerIds = inCare.flatMap(({ id }) => (ticked[id] ? id : []));
  const footer = (
    <>
      {saving.error && <Notice tone="wrong" body={describeError(saving.error)} />}
      <Button
        label={t('save')}
        busy={saving.isPending}
        onPress={() => saving.mutate({ id: group.id, travellerIds }, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <Sheet visible title={t('title')} footer={footer} onClose={onClose}>
      <Text variant="small" tone="muted">
        {t('body')}
      </Text>
      <CardList>
        {inCare.map(({ id, name }) => (
          <CheckboxRow
            key={id}
            label={name}
            value={ticked[id]}
            onChange={(value) => setTicked({ ...ticked, [id]: value })}
          />
        ))}
      </CardList>
    </Sheet>
  );
}

function ForBooker({ group }: { group: CompanionGroup }): ReactElement | null {
  const { t } = useTranslation('groups');
  const userId = useSession(accountIdOf);
  const [open, setOpen] = useState(false);
  const inCare = useTravellers().data?.filter(({ id }) => id !== userId) ?? [];
  if (inCare.length === 0) return null;
  return (
    <Row>
      <Button
        small
        variant="outline"
        icon="person-add"
        label={t('wards.action')}
        onPress={whenOnline(() => setOpen(true))}
      />
      {open && <WardsSheet group={group} inCare={inCare} onClose={() => setOpen(false)} />}
    </Row>
  );
}

/** Puts those in the user's care on the roll. It shows only to someone who has any. */
export function WardsButton({ group }: { group: CompanionGroup }): ReactElement | null {
  return useIsBooker() ? <ForBooker group={group} /> : null;
}

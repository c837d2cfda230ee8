import type { OrderGroup } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ListRow } from '@/components/ui';
import { formatInSaudi } from '@/lib/umrah/group-words';

/** When each of an order's travellers was last counted. Nothing shows before anyone has been. */
export function Presence({ group: { presence } }: { group: OrderGroup }): ReactElement | null {
  const { t } = useTranslation('groups', { keyPrefix: 'presence' });
  if (presence.every(({ presentAt }) => !presentAt)) return null;
  return (
    <CardList>
      {presence.map(({ travellerId, name, presentAt }) => (
        <ListRow
          key={travellerId}
          icon={presentAt ? 'checkmark' : 'time-outline'}
          title={presentAt ? t('present', { name, when: formatInSaudi(presentAt) }) : name}
          subtitle={t(presentAt ? 'hint' : 'notYet')}
        />
      ))}
    </CardList>
  );
}

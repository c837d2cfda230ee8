import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, ListRow } from '@/components/ui';
import { type ArrangedOrder, useArrangements } from '@/hooks/order/use-arrangements';
import { whenOnline } from '@/lib/when-online';
import { MinistrySheet } from './MinistrySheet';

/** Asks for what the ministry needs of the user's own travellers. It shows only while something is missing. */
export function MinistryTask({ order }: { order: ArrangedOrder }): ReactElement {
  const { t } = useTranslation('arrangements');
  const party = useArrangements(order);
  const [openId, setOpenId] = useState<string>();
  const opened = party.find(({ travellerId }) => travellerId === openId);
  const lacking = party.filter(({ ministry }) => ministry?.missing.length);
  return (
    <>
      {lacking.length > 0 && (
        <CardList variant="outlined">
          <ListRow icon="id-card" title={t('task.title')} subtitle={t('task.why')} />
          {lacking.map(({ travellerId, name, ministry }) => (
            <ListRow
              key={travellerId}
              title={name}
              subtitle={t('task.missing', { count: ministry?.missing.length ?? 0 })}
              action={
                <Button
                  small
                  variant="outline"
                  label={t('task.fill')}
                  accessibilityLabel={t('task.fillFor', { name })}
                  onPress={whenOnline(() => setOpenId(travellerId))}
                />
              }
            />
          ))}
        </CardList>
      )}
      {opened && <MinistrySheet orderId={order.id} traveller={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

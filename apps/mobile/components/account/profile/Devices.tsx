import type { SignedInDevice } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, ConfirmDialog, ListRow, Loaded, Section, SkeletonRows, Tag, toast } from '@/components/ui';
import { useSessions } from '@/hooks/account/use-account';
import { useApiMutation } from '@/hooks/use-api';
import { formatDate, formatMoment } from '@/lib/dates';
import { describeError } from '@/lib/describe-error';
import { whenOnline } from '@/lib/when-online';

function DeviceRow({ device }: { device: SignedInDevice }): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'devices' });
  const [asking, setAsking] = useState(false);
  const ending = useApiMutation('endSession');
  const name = device.deviceName || t('unknown');
  const since = t('since', { date: formatDate(device.createdAt) });

  function onSuccess(): void {
    setAsking(false);
    toast(t('ended'));
  }

  return (
    <>
      <ListRow
        icon={/Android|iOS/.test(name) ? 'phone-portrait' : 'laptop'}
        title={name}
        subtitle={device.current ? since : `${since}\n${t('lastUsed', { when: formatMoment(device.usedAt) })}`}
        trailing={device.current && <Tag tone="good" label={t('thisOne')} />}
        action={
          !device.current && (
            <Button
              small
              variant="outline"
              label={t('end')}
              accessibilityLabel={t('endNamed', { name })}
              onPress={whenOnline(() => setAsking(true))}
            />
          )
        }
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('endTitle', { name })}
        body={t('endBody')}
        confirmLabel={t('endConfirm')}
        busy={ending.isPending}
        error={ending.error ? describeError(ending.error) : undefined}
        onConfirm={() => ending.mutate({ id: device.id }, { onSuccess })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function Devices(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'devices' });
  const sessions = useSessions();
  return (
    <Section title={t('title')} hint={t('hint')}>
      <Loaded query={sessions} skeleton={<SkeletonRows count={1} />}>
        {(devices) => (
          <CardList>
            {[...devices]
              .sort((a, b) => Number(b.current) - Number(a.current))
              .map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
          </CardList>
        )}
      </Loaded>
    </Section>
  );
}

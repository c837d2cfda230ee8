import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, Loaded, Notice, ReasonButton, SkeletonText, Text } from '@/components/ui';
import { useAdminRecord } from '@/hooks/console/admin/use-admin';
import { useApiMutation } from '@/hooks/use-api';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/figures';

const effects = [
  ['refunded', 'wrong'],
  ['cancelled', 'waiting'],
  ['takenOver', 'neutral'],
] as const;

function TouchedOrders({ partnerId }: { partnerId: string }): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'suspend' });
  return (
    <Loaded query={useAdminRecord('previewSuspension', partnerId)} skeleton={<SkeletonText />}>
      {(batches) => {
        const touched = effects.filter(([effect]) => batches[effect].count > 0);
        if (touched.length === 0) return <Notice flat tone="good" body={t('untouched')} />;
        return touched.map(([effect, tone]) => {
          const { count, totalIdr, first } = batches[effect];
          const lines = first.map(({ code, pilgrimName, startDate }) =>
            dotted(code, pilgrimName, formatDay(startDate)),
          );
          if (count > first.length) lines.push(t('more', { others: count - first.length }));
          return (
            <Notice key={effect} flat tone={tone} title={dotted(t(effect, { count }), formatRupiah(totalIdr))}>
              <Text variant="caption">{lines.join('\n')}</Text>
            </Notice>
          );
        });
      }}
    </Loaded>
  );
}

interface SuspendButtonProps {
  userId: string;
  partnerId: string | null;
  name: string;
  suspended: boolean;
}

/** Suspends or restores an account, and with it the partner that it runs. */
export function SuspendButton({ userId: id, partnerId, name, suspended }: SuspendButtonProps): ReactElement {
  const { t } = useTranslation(['accounts', 'admin']);
  const update = useApiMutation('updateUser');
  const deed = suspended ? 'restore' : 'suspend';
  const words = {
    action: t(`${deed}.action`),
    title: t(`${deed}.title`, { name }),
    body: t(`${deed}.${partnerId ? 'partnerBody' : 'body'}`),
    done: t(`${deed}.done`),
  };
  if (suspended) return <ConfirmButton {...words} onConfirm={() => update.mutateAsync({ id, status: 'active' })} />;
  return (
    <ReasonButton
      {...words}
      label={t('admin:internalNote')}
      onConfirm={(note) => update.mutateAsync({ id, status: 'suspended', note })}
    >
      {partnerId ? <TouchedOrders partnerId={partnerId} /> : null}
    </ReasonButton>
  );
}

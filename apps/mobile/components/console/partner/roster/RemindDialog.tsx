import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice, toast } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { describeError } from '@/lib/describe-error';
import { idsOf, type PeopleSheetProps } from './open-roster';

export function RemindDialog({ roster, people, onClose }: PeopleSheetProps): ReactElement {
  const { t } = useTranslation('roster', { keyPrefix: 'remind' });
  const office = people.filter(({ order }) => !order).length;
  const remind = useApiMutation('remindRoster', {
    onSuccess({ reminded }) {
      onClose();
      toast(reminded > 0 ? t('done', { count: reminded }) : t('nobody'));
    },
  });
  return (
    <ConfirmDialog
      visible
      title={t('title')}
      body={t('body')}
      confirmLabel={t('send')}
      busy={remind.isPending}
      error={remind.error ? describeError(remind.error) : undefined}
      onConfirm={() => remind.mutate({ id: roster.departure.id, personIds: idsOf(people) })}
      onClose={onClose}
    >
      {office > 0 && <Notice flat body={t('office', { count: office })} />}
    </ConfirmDialog>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, toast } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { describeError } from '@/lib/describe-error';
import { idsOf, type PeopleSheetProps } from './open-roster';

export function RemoveDialog({ roster, people, onClose }: PeopleSheetProps): ReactElement {
  const { t } = useTranslation('roster', { keyPrefix: 'remove' });
  const remove = useApiMutation('removeOfficePilgrims', {
    onSuccess() {
      onClose();
      toast(t('done'));
    },
  });
  return (
    <ConfirmDialog
      visible
      danger
      title={people.length > 1 ? t('many', { total: people.length }) : t('one', { name: people[0]?.name ?? '' })}
      body={t('body')}
      confirmLabel={t('confirm')}
      busy={remove.isPending}
      error={remove.error ? describeError(remove.error) : undefined}
      onConfirm={() => remove.mutate({ id: roster.departure.id, personIds: idsOf(people) })}
      onClose={onClose}
    />
  );
}

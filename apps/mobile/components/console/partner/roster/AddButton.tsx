import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, ListRow, Sheet, Text } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { toastError } from '@/lib/toast-error';
import { whenOnline } from '@/lib/when-online';
import type { PickedSheet } from '@/platform/types/file-picker';
import { ImportSheet } from './ImportSheet';
import type { RosterProps } from './open-roster';
import { PersonForm } from './PersonForm';

export function AddButton({ roster }: RosterProps): ReactElement {
  const { t } = useTranslation('roster', { keyPrefix: 'add' });
  const { chooseSheet } = useServices().filePicker;
  const [open, setOpen] = useState<'ways' | 'form' | PickedSheet>();
  const close = (): void => setOpen(undefined);
  const pick = (): void => void chooseSheet().then((file) => file && setOpen(file), toastError);
  return (
    <>
      <Button small icon="add" label={t('action')} onPress={whenOnline(() => setOpen('ways'))} />
      <Sheet visible={open === 'ways'} title={t('title')} onClose={close}>
        <Text variant="small" tone="muted">
          {t('intro')}
        </Text>
        <CardList>
          <ListRow icon="document-attach" title={t('import')} subtitle={t('importHint')} onPress={pick} />
          <ListRow icon="person-add" title={t('type')} subtitle={t('typeHint')} onPress={() => setOpen('form')} />
        </CardList>
      </Sheet>
      {open === 'form' && <PersonForm roster={roster} onClose={close} />}
      {typeof open === 'object' && (
        <ImportSheet key={open.uri} roster={roster} file={open} onPickAnother={pick} onClose={close} />
      )}
    </>
  );
}

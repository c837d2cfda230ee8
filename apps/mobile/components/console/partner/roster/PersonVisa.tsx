import type { RosterPerson } from '@sesafar/contract';
import { visaStates } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FileField, pickedFile } from '@/components/account/documents/FileField';
import { FileViewer } from '@/components/account/files/FileViewer';
import {
  ActionButton,
  Button,
  CardList,
  ChoiceChips,
  ConfirmDialog,
  FormSheet,
  ListRow,
  Section,
  toast,
  useField,
} from '@/components/ui';
import { useUpload } from '@/hooks/account/use-upload';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { whenOnline } from '@/lib/when-online';
import type { RosterProps } from './open-roster';
import { useRosterAct } from './use-roster-act';

const attachment = z.object({ file: pickedFile });

interface Whose {
  id: string;
  personId: string;
}

function AttachSheet({ whose, name, onClose }: { whose: Whose; name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['roster', 'voucher']);
  const form = useSchemaForm(attachment, {});
  const picked = useField(form.control, 'file');
  const upload = useUpload();
  const attach = useApiMutation('attachVisa');

  async function send({ file }: z.output<typeof attachment>): Promise<void> {
    await attach.mutateAsync({ ...whose, fileKey: await upload.mutateAsync(file) });
    toast(t('visa.attached'));
  }

  return (
    <FormSheet form={form} title={`Visa ${name}`} submitLabel={t('visa.attach')} onSubmit={send} onClose={onClose}>
      <FileField label={t('visa.attach')} upload={upload} {...picked} />
    </FormSheet>
  );
}

export function PersonVisa({
  roster,
  person: { id: personId, name, visaState, visaFile },
}: RosterProps & { person: RosterPerson }): ReactElement {
  const { t } = useTranslation(['roster', 'arrangements']);
  const whose = { id: roster.departure.id, personId };
  const [open, setOpen] = useState<'attach' | 'file'>();
  const close = (): void => setOpen(undefined);
  const marking = useRosterAct('markRoster', () => t('saved'));
  const attach = useApiMutation('attachVisa');
  const takeBack = (
    <ActionButton small variant="link" label={t('visa.takeBack')} done={t('saved')}>
      {({ dialog, follow }) => (
        <ConfirmDialog
          {...dialog}
          danger
          title={t('visa.takeBackTitle')}
          body={t('visa.takeBackBody')}
          confirmLabel={t('visa.takeBack')}
          onConfirm={() => follow(attach.mutateAsync({ ...whose, fileKey: null }))}
        />
      )}
    </ActionButton>
  );
  return (
    <Section title={t('columns.visa')}>
      {visaFile ? (
        <CardList>
          <ListRow
            icon="document-text"
            title={t('arrangements:openVisa')}
            subtitle={t('arrangements:visaStates.issued')}
            chevron={false}
            action={takeBack}
            onPress={() => setOpen('file')}
          />
        </CardList>
      ) : (
        <>
          <ChoiceChips
            label={t('visa.set')}
            options={visaStates.map((value) => ({ value, label: t(`arrangements:visaStates.${value}`) }))}
            value={visaState}
            onChange={(state) => marking.mutate({ id: whose.id, personIds: [personId], visaState: state })}
          />
          <Button
            variant="outline"
            icon="attach"
            label={t('visa.attach')}
            onPress={whenOnline(() => setOpen('attach'))}
          />
        </>
      )}
      {open === 'attach' && <AttachSheet whose={whose} name={name} onClose={close} />}
      {open === 'file' && visaFile && (
        <FileViewer
          file={{
            id: visaFile.key,
            title: `Visa ${name}`,
            mediaType: visaFile.mediaType,
            temporary: true,
            download: (api) => api.getRosterVisa(whose),
          }}
          onClose={close}
        />
      )}
    </Section>
  );
}

import type { Order, OrderFile } from '@sesafar/contract';
import { attachesOrderFiles } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileViewer } from '@/components/account/files/FileViewer';
import { ActionButton, CardList, ConfirmDialog, ListRow, Section } from '@/components/ui';
import { attachedFile, useVoucher } from '@/hooks/order/use-voucher';
import { useApiMutation } from '@/hooks/use-api';
import { whenOnline } from '@/lib/when-online';
import { AttachFileSheet } from './AttachFileSheet';

function RemoveButton({ order, file: { key, title } }: { order: Order; file: OrderFile }): ReactElement {
  const { t } = useTranslation('voucher', { keyPrefix: 'remove' });
  const remove = useApiMutation('removeOrderFile');
  return (
    <ActionButton small variant="link" label={t('action')} accessibilityLabel={t('named', { title })} done={t('done')}>
      {({ dialog, follow }) => (
        <ConfirmDialog
          {...dialog}
          danger
          title={t('title')}
          body={t('body', { title })}
          confirmLabel={t('action')}
          onConfirm={() => follow(remove.mutateAsync({ id: order.id, key }))}
        />
      )}
    </ActionButton>
  );
}

/** The files attached to a confirmed order. Its partner and admins add and remove them here. */
export function OrderFiles({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('voucher');
  const files = useVoucher(order).data?.files ?? [];
  const [openKey, setOpenKey] = useState<string>();
  const [attaching, setAttaching] = useState(false);
  const opened = files.find(({ key }) => key === openKey);
  const manages = attachesOrderFiles(order);
  if (files.length === 0 && !manages) return null;

  return (
    <Section
      title={t('files')}
      hint={files.length === 0 ? t('attach.hint') : undefined}
      action={
        manages
          ? { icon: 'attach', label: t('attach.action'), onPress: whenOnline(() => setAttaching(true)) }
          : undefined
      }
    >
      {files.length > 0 && (
        <CardList>
          {files.map((file) => {
            const isPicture = file.mediaType.startsWith('image/');
            return (
              <ListRow
                key={file.key}
                icon={isPicture ? 'image' : 'document-text'}
                title={file.title}
                subtitle={t(isPicture ? 'kinds.picture' : 'kinds.pdf')}
                chevron={!manages}
                action={manages && <RemoveButton order={order} file={file} />}
                onPress={() => setOpenKey(file.key)}
              />
            );
          })}
        </CardList>
      )}
      {opened && <FileViewer file={attachedFile(order, opened)} onClose={() => setOpenKey(undefined)} />}
      {attaching && <AttachFileSheet order={order} onClose={() => setAttaching(false)} />}
    </Section>
  );
}

import { type Offering, routes } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { chatPath, MINUTE_MS } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnpublishedPhotos } from '@/components/browse/catalog/OfferingPicture';
import { Rating } from '@/components/browse/catalog/Rating';
import { DetailPane } from '@/components/console/DetailPane';
import {
  Button,
  ConfirmButton,
  FormSheet,
  Loaded,
  Notice,
  Row,
  Skeleton,
  TextField,
  toast,
  useField,
} from '@/components/ui';
import { useOwnOffering } from '@/hooks/console/partner/use-partner-console';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServerNow } from '@/hooks/use-server-now';
import { openSlotsOf } from '@/lib/console/partner/offering-preview';
import { whenOnline } from '@/lib/when-online';
import { OfferingDates } from './OfferingDates';
import { OfferingSummary } from './OfferingSummary';
import { PreviewSheet } from './Preview';

interface CopyProps {
  offering: Offering;
  onCopied: (id: string) => void;
}

function StatusButton({ offering, change }: { offering: Offering; change: 'publish' | 'archive' }): ReactElement {
  const { t } = useTranslation('ownOfferings');
  const save = useApiMutation(`${change}Offering`);
  const look = change === 'archive' && ({ small: true, grow: true, variant: 'outline' } as const);
  const undated = openSlotsOf(offering, useServerNow(MINUTE_MS)).length === 0;
  const words = {
    ...t(change, { returnObjects: true }),
    ...(undated && !look && t('publishUndated', { returnObjects: true })),
  };
  return <ConfirmButton {...look} {...words} onConfirm={() => save.mutateAsync({ id: offering.id })} />;
}

function DuplicateSheet({
  offering: { id, title },
  onCopied,
  onClose,
}: CopyProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('ownOfferings');
  const form = useSchemaForm(routes.duplicateOffering.input, { id, title });
  const duplicate = useApiMutation('duplicateOffering');

  async function save(wish: { id: string; title: string }): Promise<void> {
    onCopied((await duplicate.mutateAsync(wish)).id);
    toast(t('duplicate.done'));
  }

  return (
    <FormSheet
      form={form}
      title={t('duplicate.title')}
      submitLabel={t('duplicate.action')}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField autoFocus label={t('form.title')} hint={t('duplicate.hint')} {...useField(form.control, 'title')} />
    </FormSheet>
  );
}

function Summary({ offering, onCopied }: CopyProps): ReactElement {
  const { t } = useTranslation('ownOfferings');
  const [open, setOpen] = useState<'preview' | 'duplicate'>();
  const { status, rating, reviewCount } = offering;
  const close = (): void => setOpen(undefined);
  return (
    <UnpublishedPhotos value={status !== 'published'}>
      <OfferingSummary offering={offering} trailing={<Rating rating={rating} reviewCount={reviewCount} />}>
        <Row wrap gap="md">
          <Button grow small variant="outline" label={t('preview')} onPress={() => setOpen('preview')} />
          <Button
            grow
            small
            variant="outline"
            label={t('duplicate.action')}
            onPress={whenOnline(() => setOpen('duplicate'))}
          />
          {status !== 'archived' && <StatusButton offering={offering} change="archive" />}
        </Row>
      </OfferingSummary>
      {open === 'preview' && <PreviewSheet offering={offering} onClose={close} />}
      {open === 'duplicate' && <DuplicateSheet offering={offering} onCopied={onCopied} onClose={close} />}
    </UnpublishedPhotos>
  );
}

export function OfferingPane({ id, onCopied }: { id: string } & Pick<CopyProps, 'onCopied'>): ReactElement {
  const { t } = useTranslation('ownOfferings');
  const query = useOwnOffering(id);
  const published = query.data?.status === 'published';
  const footer = query.data && (
    <Row wrap gap="md">
      <Button
        grow
        variant={published ? 'primary' : 'outline'}
        icon="create-outline"
        label={t('edit')}
        onPress={() => router.push(`/partner/offerings/${id}`)}
      />
      {!published && !query.data.takedownReason && <StatusButton offering={query.data} change="publish" />}
    </Row>
  );
  return (
    <DetailPane footer={footer} onRefresh={query.refetch}>
      <Loaded query={query} skeleton={<Skeleton height={sizes.heroWide} radius="control" />}>
        {(offering) => (
          <>
            {offering.takedownReason ? (
              <Notice
                tone="wrong"
                title={t('takenDown.title')}
                body={`${offering.takedownReason}\n${t('takenDown.hint')}`}
                action={{ label: t('takenDown.action'), onPress: () => router.push(chatPath()) }}
              />
            ) : null}
            <Summary offering={offering} onCopied={onCopied} />
            <OfferingDates offering={offering} />
          </>
        )}
      </Loaded>
    </DetailPane>
  );
}

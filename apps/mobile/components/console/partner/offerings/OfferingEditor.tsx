import type { Offering, Partner } from '@sesafar/contract';
import { colors, strokes, widths } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ConsoleHeading, ConsolePage } from '@/components/console/ConsolePage';
import { DetailPane } from '@/components/console/DetailPane';
import { Button, Column, ConfirmDialog, IconText, Notice, Row, useWide } from '@/components/ui';
import { useUpload } from '@/hooks/account/use-upload';
import { useOfferingEditor } from '@/hooks/console/partner/use-offering-editor';
import { useOfferingPreview } from '@/hooks/console/partner/use-offering-preview';
import { type OfferingControl } from '@/lib/console/partner/offering-form';
import { ConflictSheet } from './ConflictSheet';
import { FactFields } from './FactFields';
import { BasicFields, ContentFields, FirstDateFields } from './OfferingFields';
import { TermFields } from './TermFields';
import { ItineraryFields, StayFields } from './PackageFields';
import { PhotoFields } from './PhotoFields';
import { Preview, PreviewPrice, PreviewSheet } from './Preview';
import { namePart } from './part-words';

interface EditorProps {
  partner: Partner;
  saved?: Offering;
}

/** Beside the form, or with `onClose` in a sheet over it. */
function LivePreview({
  control,
  partner,
  saved,
  onClose,
}: EditorProps & { control: OfferingControl; onClose?: () => void }): ReactElement {
  const { t } = useTranslation('ownOfferings');
  const offering = useOfferingPreview(control, partner, saved);
  const page = useMemo(() => <Preview offering={offering} />, [offering]);
  if (onClose) return <PreviewSheet offering={offering} onClose={onClose} />;
  return (
    <Column gap="none" role="region" aria-label={t('preview')} style={styles.aside}>
      <Row ground="white" padding="md">
        <IconText icon="eye-outline" variant="label" tone="plain">
          {t('previewHint')}
        </IconText>
      </Row>
      <DetailPane padded={false} footer={<PreviewPrice offering={offering} />}>
        {page}
      </DetailPane>
    </Column>
  );
}

function Problems({ control }: { control: OfferingControl }): ReactElement | null {
  const { t } = useTranslation('ownOfferings');
  const { errors } = useFormState({ control });
  return Object.keys(errors).length > 0 ? <Notice tone="wrong" body={errors.root?.message ?? t('form.fix')} /> : null;
}

export function OfferingEditor({ partner, saved }: EditorProps): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'kit']);
  const wide = useWide();
  const roomy = useWindowDimensions().width >= widths.content;
  const [previewing, setPreviewing] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const upload = useUpload();
  const { category } = partner;
  const { form, resumed, discard, submit, submitting, conflict, settle } = useOfferingEditor(category, saved, (id) => {
    const pane = `/partner/offerings?id=${id}`;
    if (wide || saved) router.dismissTo(pane);
    else router.replace(pane);
  });
  const { control } = form;

  const published = saved?.status === 'published';
  const heading = {
    title: t(saved ? 'editTitle' : 'new'),
    action: roomy
      ? undefined
      : ({ icon: 'eye-outline', label: t('preview'), onPress: () => setPreviewing(true) } as const),
  };
  const footer = (
    <Column>
      <Problems control={control} />
      <Row wrap gap="md">
        <Button
          grow
          variant={published ? 'primary' : 'outline'}
          label={t(saved ? 'form.save' : 'form.saveDraft')}
          busy={submitting === 'save'}
          disabled={upload.isPending || submitting === 'publish'}
          onPress={() => submit('save')}
        />
        {!published && (
          <Button
            grow
            label={t('publish.action')}
            busy={submitting === 'publish'}
            disabled={upload.isPending || submitting === 'save'}
            onPress={() => submit('publish')}
          />
        )}
      </Row>
    </Column>
  );
  return (
    <ConsolePage {...heading} back="/partner/offerings" scroll={false} width="reading">
      <Row grow align="stretch" gap="none">
        <Column grow gap="none">
          <DetailPane footer={footer}>
            <ConsoleHeading {...heading} />
            {saved?.slots.some(({ booked }) => booked > 0) && <Notice body={t('form.booked')} />}
            {resumed.length > 0 && (
              <Notice
                tone="waiting"
                icon="create"
                body={saved ? t('form.restoredParts', { parts: resumed.map(namePart).join(', ') }) : t('form.restored')}
                action={{ variant: 'outline', label: t('kit:discard.action'), onPress: () => setDiscarding(true) }}
              />
            )}
            <Column gap="xxl">
              <BasicFields control={control} category={category} saved={saved} />
              <FactFields control={control} category={category} />
              {!saved && <FirstDateFields control={control} />}
              <PhotoFields form={form} upload={upload} />
              {category === 'package' && <StayFields control={control} />}
              {category === 'package' && <ItineraryFields control={control} />}
              <ContentFields control={control} category={category} />
              <TermFields form={form} partner={partner} />
            </Column>
          </DetailPane>
        </Column>
        {(roomy || previewing) && (
          <LivePreview
            control={control}
            partner={partner}
            saved={saved}
            onClose={roomy ? undefined : () => setPreviewing(false)}
          />
        )}
      </Row>
      {conflict && <ConflictSheet conflict={conflict} onSettle={settle} />}
      <ConfirmDialog
        danger
        visible={resumed.length > 0 && discarding}
        title={t('kit:discard.title')}
        body={t('kit:discard.body')}
        confirmLabel={t('kit:discard.action')}
        cancelLabel={t('kit:discard.keep')}
        onConfirm={discard}
        onClose={() => setDiscarding(false)}
      />
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  aside: { width: widths.listPane, borderLeftWidth: strokes.outline, borderColor: colors.olive },
});

import { MAX_OFFERING_PHOTOS } from '@sesafar/contract';
import { space } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OwnPhoto } from '@/components/browse/catalog/OfferingPicture';
import { GALLERY_RATIO } from '@/components/browse/offering/Gallery';
import { Button, Card, Field, Grid, ProgressBar, Section, Tag, useField } from '@/components/ui';
import { useServices } from '@/contexts/services';
import type { useUpload } from '@/hooks/account/use-upload';
import type { OfferingForm } from '@/hooks/console/partner/use-offering-draft';
import { describeError } from '@/lib/describe-error';
import { whenOnline } from '@/lib/when-online';
import { Arrange } from './Arrange';

interface PhotoFieldsProps {
  form: OfferingForm;
  upload: ReturnType<typeof useUpload>;
}

export function PhotoFields({ form, upload }: PhotoFieldsProps): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  const { choosePictures } = useServices().filePicker;
  const { value: photos, onChange, error } = useField(form.control, 'photos');
  const [trouble, setTrouble] = useState<string>();

  async function add(): Promise<void> {
    setTrouble(undefined);
    for (const file of await choosePictures(MAX_OFFERING_PHOTOS - photos.length)) {
      if (file.mimeType === 'application/pdf') return setTrouble(t('notAPicture'));
      const key = await upload.mutateAsync(file);
      // The others may have been moved while this one was sent.
      onChange([...form.getValues('photos'), key]);
    }
  }

  function swap(one: number, other: number): void {
    const places = { [one]: other, [other]: one };
    onChange(photos.map((key, index) => photos[places[index] ?? index] ?? key));
  }

  return (
    <Section title={t('photos')} hint={t('photosHint', { count: MAX_OFFERING_PHOTOS })}>
      {photos.length > 0 && (
        <Grid>
          {photos.map((key, index) => {
            const item = t('photo', { number: index + 1 });
            return (
              <Card key={key} padding="none" gap="none">
                <OwnPhoto photo={key} alt={item} aspectRatio={GALLERY_RATIO} radius="none" />
                {index === 0 && (
                  <View style={styles.cover}>
                    <Tag tone="solid" label={t('cover')} />
                  </View>
                )}
                <Arrange
                  across
                  item={item}
                  index={index}
                  count={photos.length}
                  onSwap={swap}
                  onRemove={() => onChange(photos.filter((kept) => kept !== key))}
                />
              </Card>
            );
          })}
        </Grid>
      )}
      {upload.isPending && <ProgressBar label={t('sendingPhoto')} fraction={upload.progress} />}
      <Field hideLabel label={t('photos')} error={trouble ?? (error && t('photoGone'))}>
        <Button
          variant="outline"
          icon="images-outline"
          label={t('addPhoto')}
          busy={upload.isPending}
          disabled={photos.length >= MAX_OFFERING_PHOTOS}
          onPress={whenOnline(() => void add().catch((failure: unknown) => setTrouble(describeError(failure))))}
        />
      </Field>
    </Section>
  );
}

const styles = StyleSheet.create({ cover: { position: 'absolute', top: space.sm, left: space.sm } });

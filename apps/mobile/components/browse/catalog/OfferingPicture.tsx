import { type PictureSize, routePath } from '@sesafar/contract';
import type { Category } from '@sesafar/rules';
import { createContext, type ReactElement, useContext, useState } from 'react';
import { categoryArt } from '@/assets/art';
import { Picture, type PictureProps } from '@/components/ui';
import { useKeptFile } from '@/hooks/account/use-private-files';
import { useApiUrl } from '@/hooks/use-api-url';

interface OfferingPictureProps extends Omit<PictureProps, 'source' | 'placeholder'> {
  offeringId: string;
  category: Category;
  /** The photo's key. */
  photo: string | null | undefined;
  /** The photo's ThumbHash. */
  placeholder?: string | null;
  quality?: PictureSize;
}

/** Around a partner's own offering whose photos may not be public yet. */
export const UnpublishedPhotos = createContext(false);

/** A photo that the signed-in partner uploaded. */
export function OwnPhoto({
  photo: key,
  quality: size = 'card',
  ...picture
}: Omit<PictureProps, 'source'> & { photo: string; quality?: PictureSize }): ReactElement {
  const { data: uri } = useKeptFile({
    id: `photo-${key}-${size}`,
    title: '',
    mediaType: 'image/webp',
    download: (api) => api.getOwnPhoto({ key, size }),
  });
  return <Picture {...picture} source={uri} recyclingKey={key} />;
}

/** An offering's photo, or its category's illustration when there is none or it cannot be fetched. */
export function OfferingPicture({
  offeringId,
  category,
  photo,
  placeholder,
  quality = 'card',
  ...picture
}: OfferingPictureProps): ReactElement {
  const apiUrl = useApiUrl();
  const [failedPhoto, setFailedPhoto] = useState<string>();
  const unpublished = useContext(UnpublishedPhotos);
  if (photo && unpublished) return <OwnPhoto {...picture} photo={photo} quality={quality} />;
  if (!photo || photo === failedPhoto) return <Picture {...picture} source={categoryArt[category]} />;
  return (
    <Picture
      {...picture}
      source={apiUrl(routePath('getOfferingPhoto', { id: offeringId, key: photo, size: quality }))}
      placeholder={placeholder ? { thumbhash: placeholder } : undefined}
      recyclingKey={photo}
      onError={() => setFailedPhoto(photo)}
    />
  );
}

import { type PictureSize, routePath } from '@sesafar/contract';
import type { Category } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { categoryArt } from '@/assets/art';
import { Picture, type PictureProps } from '@/components/ui';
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

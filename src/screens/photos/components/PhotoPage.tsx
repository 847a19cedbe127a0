import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { fitContainer } from 'react-native-zoom-toolkit';

import type { Attachment } from '../../../api/types';
import type { ImageSize } from '../../../core/photos/imageSize';
import { usePhotoUri } from '../../../hooks/useAttachmentFiles';

interface PhotoPageProps {
  photo: Attachment;
  containerSize: ImageSize;
}

/** One photo in the pager. Its thumbnail is the placeholder until the full image is stored. */
export function PhotoPage({ photo, containerSize }: PhotoPageProps): ReactElement {
  const { data: fullUri } = usePhotoUri(photo, 'full');
  const { data: thumbnailUri } = usePhotoUri(photo, 'thumbnail');
  const { width, height } = photo;
  return (
    <Image
      accessible
      accessibilityLabel={photo.caption ?? 'Photo'}
      source={fullUri ?? thumbnailUri}
      contentFit="contain"
      cachePolicy="none"
      // Zooming needs every pixel.
      allowDownscaling={false}
      style={width && height ? fitContainer(width / height, containerSize) : containerSize}
    />
  );
}

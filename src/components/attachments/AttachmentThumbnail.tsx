import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import type { Attachment } from '../../api/types';
import { usePhotoUri } from '../../hooks/useAttachmentFiles';
import { createStyles, radius } from '../../theme';
import { Icon } from '../ui';
import { getFileAppearance } from './fileAppearance';
import { getPhotoFailure } from './photoFailures';

interface ThumbnailImageProps {
  photo: Attachment;
}

function ThumbnailImage({ photo }: ThumbnailImageProps): ReactElement | null {
  const { data: uri, error } = usePhotoUri(photo, 'thumbnail');
  if (uri === undefined) {
    return error && <Icon name={getPhotoFailure(error).icon} color="secondaryText" />;
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={photo.id}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

interface AttachmentThumbnailProps {
  attachment: Attachment;
  size: DimensionValue;
}

/** A decorative square: a photo's small image, or the icon of a file's type. */
export function AttachmentThumbnail({ attachment, size }: AttachmentThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size }]}>
      {attachment.kind === 'photo' ? (
        <ThumbnailImage photo={attachment} />
      ) : (
        <Icon name={getFileAppearance(attachment.mime).icon} color="secondaryText" />
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: palette.mutedSurface,
  },
}));

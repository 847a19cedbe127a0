import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Attachment, Location } from '../../api/types';
import { useMissingAttachmentIds } from '../../hooks/useAttachmentFiles';
import { createStyles, radius, spacing } from '../../theme';
import { Touchable } from '../ui';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { listPhotoBadges, PhotoBadges } from './PhotoBadges';
import { PhotoWarnings } from './PhotoWarnings';

const COMPACT_CELL_PADDING = 3;

interface PhotoGridProps {
  fieldLabel: string;
  photos: Attachment[];
  siteLocation: Location | null;
  coverPhotoId?: string;
  /** How many placeholders follow the photos. */
  processingCount?: number;
  /** Uses five columns instead of three, and shows only the badges that report a problem. */
  isCompact?: boolean;
}

/** One field's thumbnails, which open the viewer, and the warnings about them. */
export function PhotoGrid({
  fieldLabel,
  photos,
  siteLocation,
  coverPhotoId,
  processingCount = 0,
  isCompact = false,
}: PhotoGridProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const missingIds = useMissingAttachmentIds(photos);
  const cellStyle = isCompact ? styles.compactCell : styles.cell;

  function handleOpen(initialPhotoId: string): void {
    navigation.navigate('PhotoViewer', { fieldLabel, photos, initialPhotoId, siteLocation });
  }

  function renderPhoto(photo: Attachment, index: number): ReactElement {
    const badges = listPhotoBadges(photo, {
      siteLocation,
      isMissing: missingIds.includes(photo.id),
      isCover: photo.id === coverPhotoId,
    });
    const labels = [`Photo ${index + 1} of ${fieldLabel}`, ...badges.map(({ label }) => label)];
    return (
      <Touchable
        key={photo.id}
        aria-label={labels.join(', ')}
        onPress={() => handleOpen(photo.id)}
        style={cellStyle}
      >
        <View>
          <AttachmentThumbnail attachment={photo} size="100%" />
          <PhotoBadges badges={isCompact ? badges.filter(({ tone }) => tone) : badges} />
        </View>
      </Touchable>
    );
  }

  if (photos.length + processingCount === 0) {
    return null;
  }
  return (
    <>
      <View style={[styles.grid, isCompact && styles.compactGrid]}>
        {photos.map(renderPhoto)}
        {range(processingCount).map((index) => (
          <View key={index} style={cellStyle}>
            <View style={styles.placeholder}>
              <ActivityIndicator aria-label="Saving photo" />
            </View>
          </View>
        ))}
      </View>
      <PhotoWarnings photos={photos} siteLocation={siteLocation} missingIds={missingIds} />
    </>
  );
}

const useStyles = createStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  compactGrid: { margin: -COMPACT_CELL_PADDING },
  // Exact fractions can add up to more than the row after rounding, and wrap its last cell.
  cell: { width: '33.33%', padding: spacing.xs },
  compactCell: { width: '19.99%', padding: COMPACT_CELL_PADDING },
  placeholder: {
    aspectRatio: 1,
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: palette.mutedSurface,
  },
}));

import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { Attachment } from '../../../api/types';
import { AttachmentThumbnail } from '../../../components/attachments/AttachmentThumbnail';
import { Touchable } from '../../../components/ui';
import { createStyles, radius, sizes, spacing } from '../../../theme';

const BORDER_WIDTH = 2;
const FRAME_WIDTH = sizes.touchTarget + 2 * BORDER_WIDTH;

interface FilmstripProps {
  photos: Attachment[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

export function Filmstrip({ photos, currentIndex, onSelect }: FilmstripProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const centeredOffset = Math.max(0, spacing.lg + (currentIndex + 0.5) * FRAME_WIDTH - width / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: centeredOffset });
  }, [centeredOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: centeredOffset })}
      style={styles.strip}
      contentContainerStyle={styles.frames}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`Show photo ${index + 1}`}
          aria-selected={index === currentIndex}
          onPress={() => onSelect(index)}
          style={[styles.frame, index === currentIndex && styles.currentFrame]}
        >
          <AttachmentThumbnail attachment={photo} size={sizes.touchTarget} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  frames: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  frame: {
    opacity: 0.7,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.input + BORDER_WIDTH,
  },
  currentFrame: { opacity: 1, borderColor: palette.onBanner },
}));

import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { Attachment } from '../../../api/types';
import type { ImageSize } from '../../../core/photos/imageSize';
import { spacing } from '../../../theme';
import { PhotoLoadStatus } from './PhotoLoadStatus';
import { PhotoPage } from './PhotoPage';

/** The current photo and its two neighbours are the only ones decoded at full size. */
const MOUNTED_PAGE_COUNT = 3;

interface PhotoPagerProps {
  photos: Attachment[];
  currentIndex: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
}

/** Swipes between photos, and zooms with a pinch or a double tap. */
export function PhotoPager({
  photos,
  currentIndex,
  onIndexChange,
  onTap,
}: PhotoPagerProps): ReactElement {
  const galleryRef = useRef<GalleryRefType>(null);
  const [containerSize, setContainerSize] = useState<ImageSize>({ width: 0, height: 0 });
  const currentPhoto = photos[currentIndex];

  useEffect(() => galleryRef.current?.setIndex(currentIndex), [currentIndex]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setContainerSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.pager} onLayout={handleLayout}>
      <Gallery
        // The gallery keeps its first onIndexChange, so a new order needs a new gallery.
        key={photos.map(({ id }) => id).join()}
        ref={galleryRef}
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={(photo) => <PhotoPage photo={photo} containerSize={containerSize} />}
        initialIndex={currentIndex}
        windowSize={MOUNTED_PAGE_COUNT}
        gap={spacing.lg}
        onIndexChange={onIndexChange}
        onTap={onTap}
      />
      {currentPhoto && <PhotoLoadStatus photo={currentPhoto} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});

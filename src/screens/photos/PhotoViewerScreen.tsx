import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Attachment, Location } from '../../api/types';
import { darkTheme } from '../../theme';
import { Filmstrip } from './components/Filmstrip';
import { PhotoPager } from './components/PhotoPager';
import { PhotoPanel } from './components/PhotoPanel';
import { DraftActions, ViewerHeader } from './components/ViewerHeader';
import { useViewerPhotos } from './hooks/useViewerPhotos';

type PhotoViewerParams = {
  fieldLabel: string;
  /** The photos of one field, from this phone's database or from the API. */
  photos: Attachment[];
  initialPhotoId: string;
  siteLocation: Location | null;
};

export function PhotoViewerScreen({ route }: StaticScreenProps<PhotoViewerParams>): ReactElement {
  const { fieldLabel, photos: initialPhotos, initialPhotoId, siteLocation } = route.params;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { photos, currentIndex, editablePhoto, isCover, selectIndex } = useViewerPhotos(
    initialPhotos,
    initialPhotoId,
  );
  const [areDetailsVisible, setAreDetailsVisible] = useState(true);
  const photo = photos[currentIndex];

  useEffect(() => {
    if (!photo) {
      navigation.goBack();
    }
  }, [photo, navigation]);

  return (
    <ThemeProvider theme={darkTheme}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
        {photo && (
          <>
            <ViewerHeader
              fieldLabel={fieldLabel}
              photo={photo}
              photoNumber={currentIndex + 1}
              photoCount={photos.length}
            >
              {editablePhoto && <DraftActions photo={editablePhoto} isCover={isCover} />}
            </ViewerHeader>
            <PhotoPager
              photos={photos}
              currentIndex={currentIndex}
              onIndexChange={selectIndex}
              onTap={() => setAreDetailsVisible((areVisible) => !areVisible)}
            />
          </>
        )}
        {photo && areDetailsVisible && (
          <>
            {photos.length > 1 && (
              <Filmstrip photos={photos} currentIndex={currentIndex} onSelect={selectIndex} />
            )}
            <PhotoPanel
              key={photo.id}
              photo={photo}
              editablePhoto={editablePhoto}
              siteLocation={siteLocation}
            />
          </>
        )}
      </KeyboardAvoidingView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
});

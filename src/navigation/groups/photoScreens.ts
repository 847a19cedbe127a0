import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen';

export const photoScreens = {
  PhotoViewer: {
    screen: PhotoViewerScreen,
    // A modal would cover the Undo toast on iOS, and the back gesture would compete with paging.
    options: { animation: 'fade', gestureEnabled: false },
  },
} as const;

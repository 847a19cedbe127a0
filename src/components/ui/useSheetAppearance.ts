import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';
import { SheetBackground, SheetHandle } from './SheetFrame';

/** Returns the props that give a modal or inline bottom sheet the app's look. */
export function useSheetAppearance(): Partial<BottomSheetProps> {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    // An accessible sheet is one VoiceOver element, which hides the controls inside it.
    accessible: false,
    accessibilityRole: null,
    accessibilityLabel: null,
    enablePanDownToClose: true,
    topInset: insets.top + spacing.lg,
    backgroundComponent: SheetBackground,
    handleComponent: SheetHandle,
    style: { marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) },
  };
}

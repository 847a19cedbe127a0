import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { IconButton, useSheetAppearance } from '../../../components/ui';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { spacing } from '../../../theme';

const HANDLE_HEIGHT = 12;
/** The sheet ignores a drag that starts sideways, which belongs to a slider. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];

interface MapSheetProps {
  maxHeight: number;
  /** A row, to which the sheet adds its close button. */
  header: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that leaves the map usable. Its content scrolls between a fixed header and footer. */
export function MapSheet({
  maxHeight,
  header,
  footer,
  onClose,
  children,
}: MapSheetProps): ReactElement {
  const appearance = useSheetAppearance();
  // The library's dynamic sizing measures only the scrolling content.
  const [heights, setHeights] = useState({ header: 0, content: maxHeight, footer: 0 });
  const fullHeight = HANDLE_HEIGHT + heights.header + heights.content + heights.footer;

  useBackHandler(onClose, useIsFocused());

  function createLayoutHandler(section: keyof typeof heights): (event: LayoutChangeEvent) => void {
    return ({ nativeEvent }) =>
      setHeights((current) => ({ ...current, [section]: nativeEvent.layout.height }));
  }

  return (
    <BottomSheet
      {...appearance}
      enableDynamicSizing={false}
      snapPoints={[Math.min(fullHeight, maxHeight)]}
      activeOffsetY={DRAG_THRESHOLD}
      failOffsetX={DRAG_THRESHOLD}
      onClose={onClose}
    >
      <View style={styles.header} onLayout={createLayoutHandler('header')}>
        {header}
        <IconButton icon="close" accessibilityLabel="Close map panel" onPress={onClose} />
      </View>
      <BottomSheetScrollView>
        <View style={styles.content} onLayout={createLayoutHandler('content')}>
          {children}
        </View>
      </BottomSheetScrollView>
      {Boolean(footer) && (
        <View style={styles.footer} onLayout={createLayoutHandler('footer')}>
          {footer}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  content: { paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});

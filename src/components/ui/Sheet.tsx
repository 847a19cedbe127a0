import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './sheetContext';
import { SheetBackdrop } from './SheetFrame';
import { useSheetAppearance } from './useSheetAppearance';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /**
   * Rendered in a portal, outside the screen's own context providers and one commit late. Keep an
   * input's text in a child component: a stale `value` reverts the native text and moves the caret.
   */
  children: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted, and scrolls when it fills the screen. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const appearance = useSheetAppearance();
  const insets = useSafeAreaInsets();

  useBackHandler(onClose);
  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // The library leaves the portal on screen if the modal unmounts before it starts to animate.
    return () => modal?.dismiss();
  }, []);

  function handleDismiss(): void {
    // The closing animation also ends in onDismiss after an unmount, which has cleared the ref.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      {...appearance}
      ref={modalRef}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="section" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="detail" color="secondaryText">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="close" accessibilityLabel="Close panel" onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  titles: { flex: 1 },
});

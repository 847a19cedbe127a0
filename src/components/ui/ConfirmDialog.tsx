import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

const MAX_WIDTH = 400;
const WIDTH_FRACTION = 0.88;
const MAX_HEIGHT_FRACTION = 0.85;

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** A confirmation that is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { width, height } = useWindowDimensions();
  // On iOS, Paper applies `width` to an outer view and maximums to an inner one, so a percentage
  // maximum would resolve against the dialog's own size.
  const size = {
    width: Math.min(width * WIDTH_FRACTION, MAX_WIDTH),
    maxHeight: height * MAX_HEIGHT_FRACTION,
  };

  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={[styles.dialog, size]}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
          {children}
          <Button
            label={confirmLabel}
            isDestructive={isDestructive}
            isLoading={isLoading}
            onPress={onConfirm}
            style={styles.confirmButton}
          />
          <Button variant="outlined" label={cancelLabel} onPress={onCancel} />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, borderRadius: radius.sheet },
  scrollView: { marginTop: 0 },
  content: { gap: spacing.md, padding: spacing.xxl },
  confirmButton: { marginTop: spacing.sm },
});

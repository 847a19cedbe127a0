import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { ShowToastContext, type Toast } from '../../hooks/useToast';
import { announceToVoiceOver } from '../../platform/voiceOver';
import { contentColumn, radius, spacing } from '../../theme';

const TOAST_DURATION_MS = 6000;
// Clears the tab bar and the action bar.
const BOTTOM_OFFSET = 72;

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<(Toast & { sequenceNumber: number }) | null>(null);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const showToast = useCallback((nextToast: Toast) => {
    announceToVoiceOver(nextToast.message);
    setToast((current) => ({ ...nextToast, sequenceNumber: (current?.sequenceNumber ?? 0) + 1 }));
  }, []);

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.sequenceNumber}
          visible
          action={toast.action}
          duration={TOAST_DURATION_MS}
          onDismiss={() => setToast(null)}
          wrapperStyle={[contentColumn, { bottom: BOTTOM_OFFSET + keyboardHeight }]}
          style={styles.snackbar}
        >
          {toast.message}
        </Snackbar>
      )}
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.card },
});

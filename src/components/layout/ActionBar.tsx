import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, createStyles, spacing } from '../../theme';
import { ErrorNotice } from '../ui';

interface ActionBarProps {
  /** A filled button. */
  primary: ReactNode;
  /** An outlined button, left of `primary`. */
  secondary?: ReactNode;
  /** The failure of the last action, shown here because the keyboard can hide the form. */
  error?: Error | null;
}

/** The fixed bar at the bottom of a screen. It moves up with the keyboard. */
export function ActionBar({ primary, secondary, error }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {error && (
          <View style={styles.error}>
            <ErrorNotice error={error} />
          </View>
        )}
        <View style={styles.buttons}>
          {Boolean(secondary) && <View style={styles.secondary}>{secondary}</View>}
          <View style={styles.primary}>{primary}</View>
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.divider, backgroundColor: palette.surface },
  error: { ...contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  buttons: {
    ...contentColumn,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  secondary: { minWidth: '31%', maxWidth: '50%' },
  primary: { flex: 1 },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, createStyles, spacing } from '../../theme';

interface HeaderSurfaceProps {
  children: ReactNode;
}

/** The white bar behind every header, which extends under the status bar. */
export function HeaderSurface({ children }: HeaderSurfaceProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.surface, { paddingTop: insets.top }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  surface: { borderBottomWidth: 1, borderColor: palette.divider, backgroundColor: palette.surface },
  content: { ...contentColumn, paddingHorizontal: spacing.lg },
}));

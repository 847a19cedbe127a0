import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';

interface ScreenProps {
  /** Usually a header, a `ScreenBody` and an `ActionBar`. The first and last apply safe areas. */
  children: ReactNode;
}

export function Screen({ children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
}));

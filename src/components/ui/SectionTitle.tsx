import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  /** A text or icon button. Its touch target extends into the gaps above and below the title. */
  action?: ReactNode;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.row, Boolean(action) && styles.withAction]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  withAction: { marginVertical: -spacing.md },
  title: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { HeaderSurface } from './HeaderSurface';
import { HeaderTitle } from './HeaderTitle';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  return (
    <HeaderSurface>
      <View style={styles.row}>
        <HeaderTitle variant="title" title={title} subtitle={subtitle} />
        {action}
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

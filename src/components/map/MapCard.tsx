import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import { Card } from '../ui';

interface MapCardProps {
  map: ReactNode;
  children: ReactNode;
}

/** A card whose top is a map from edge to edge. */
export function MapCard({ map, children }: MapCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.map}>{map}</View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});

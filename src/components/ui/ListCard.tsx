import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { DividedList } from './DividedList';

interface ListCardProps {
  children: ReactNode;
}

/** A card of divided rows, such as `ListRow` or `DetailRow`. */
export function ListCard({ children }: ListCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Button, Card, Icon } from '../ui';

interface AnswerCardProps {
  title: string;
  isComplete: boolean;
  /** Without it, the card is read-only and has no completion mark. */
  onEdit?: () => void;
  children: ReactNode;
}

/** The answers of one step. */
export function AnswerCard({ title, isComplete, onEdit, children }: AnswerCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {onEdit && (
          <Icon
            name={isComplete ? 'check-circle' : 'alert-circle'}
            color={isComplete ? 'success' : 'error'}
            size={22}
          />
        )}
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
        {onEdit && (
          <Button
            variant="text"
            label="Edit"
            accessibilityLabel={`Edit ${title}`}
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // The touch target extends into the card's padding.
  editButton: {
    marginVertical: -spacing.lg,
    marginRight: -spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});

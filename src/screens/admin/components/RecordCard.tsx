import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, StatusChip, type StatusChipProps, Touchable } from '../../../components/ui';
import { createStyles, getCardStyle, spacing } from '../../../theme';

interface RecordSummaryProps {
  leading: ReactNode;
  title: string;
  chip: StatusChipProps;
  /** One line each. */
  details: string[];
}

/** A title beside its chip. The chip wraps under a long title. */
export function RecordSummary({ leading, title, chip, details }: RecordSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      {leading}
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <StatusChip {...chip} />
        </View>
        {details.map((detail) => (
          <AppText key={detail} variant="detail" color="secondaryText">
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface RecordCardProps extends RecordSummaryProps {
  onPress: () => void;
}

/** A member or an invite in a list. */
export function RecordCard({ onPress, ...summaryProps }: RecordCardProps): ReactElement {
  const styles = useStyles();
  const { title, chip, details } = summaryProps;
  return (
    <Touchable
      aria-label={[title, chip.label, ...details].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <RecordSummary {...summaryProps} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  card: { ...getCardStyle(palette), padding: spacing.lg },
  summary: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { maxWidth: '100%' },
}));

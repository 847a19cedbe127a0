import type { ReactElement } from 'react';

import { AppText, Icon, type IconName, Touchable } from '../../../components/ui';
import { formatInteger } from '../../../core/formatting/quantities';
import { createStyles, getCardStyle, spacing, type Tone, usePalette } from '../../../theme';

interface CountCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
  onPress: () => void;
}

export function CountCard({ icon, tone, label, count, onPress }: CountCardProps): ReactElement {
  const styles = useStyles();
  const { tones } = usePalette();
  return (
    <Touchable aria-label={`${label}: ${count}`} onPress={onPress} style={styles.card}>
      <Icon name={icon} size={28} hexColor={tones[tone].accent} />
      <AppText variant="detail" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="title">{formatInteger(count)}</AppText>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  card: { ...getCardStyle(palette), flex: 1, padding: spacing.md },
  label: { flexGrow: 1, marginTop: spacing.xs },
}));

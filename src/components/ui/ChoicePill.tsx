import type { ReactElement } from 'react';

import { createStyles, getInputStyle, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoicePillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a multiple choice. */
export function ChoicePill({ label, isSelected, onPress }: ChoicePillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.pill, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="check" size={18} color="onPrimary" />}
      <AppText
        variant={isSelected ? 'action' : 'value'}
        color={isSelected ? 'onPrimary' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  pill: {
    ...getInputStyle(palette),
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
  label: { flexShrink: 1 },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  applyOpacity,
  createStyles,
  getEmphasisBorder,
  getInputStyle,
  radius,
  spacing,
} from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, detail, isSelected, onPress }: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
      <View style={styles.body}>
        <AppText variant={isSelected ? 'label' : 'body'}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    ...getInputStyle(palette),
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderColor: applyOpacity(palette.outline, 0.5),
    borderRadius: radius.card,
  },
  selected: { ...getEmphasisBorder(palette.primary), backgroundColor: palette.tones.info.fill },
  body: { flex: 1 },
}));

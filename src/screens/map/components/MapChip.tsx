import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, type IconName } from '../../../components/ui';
import {
  boxShadows,
  type ColorName,
  COMPACT_FONT_SCALE_LIMIT,
  createStyles,
  radius,
  spacing,
} from '../../../theme';

interface MapChipProps {
  icon: IconName;
  iconColor: ColorName;
  label: string;
}

/** A status that floats over the map. */
export function MapChip({ icon, iconColor, label }: MapChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText variant="action" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
    boxShadow: boxShadows.floating,
  },
}));

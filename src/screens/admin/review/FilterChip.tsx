import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components/ui';
import { createStyles, radius, sizes, spacing } from '../../../theme';
import { OptionSheet, type SheetOption } from '../components/OptionSheet';

interface FilterChipProps<Value> {
  name: string;
  /** The label of the option that clears the filter. */
  unfilteredLabel: string;
  options: SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** Shows one filter's value, and opens a sheet of its options. */
export function FilterChip<Value extends string>({
  name,
  unfilteredLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const color = selectedOption ? 'info' : 'text';

  return (
    <>
      <Touchable
        aria-label={`${name}: ${selectedOption?.label ?? unfilteredLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.touchTarget}
      >
        <View style={[styles.chip, selectedOption && styles.selected]}>
          <AppText variant="detailStrong" color={color} numberOfLines={1} style={styles.label}>
            {selectedOption?.label ?? name}
          </AppText>
          <Icon name="chevron-down" size={18} color={color} />
        </View>
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={name}
          options={[{ value: null, label: unfilteredLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.pill,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.tones.info.fill },
  label: { maxWidth: 140 },
}));

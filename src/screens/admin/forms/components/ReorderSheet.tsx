import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, IconButton, Sheet } from '../../../../components/ui';
import { moveItem } from '../../../../core/forms/stepEditing';
import { createStyles, radius, spacing } from '../../../../theme';

interface ReorderSheetProps<Item> {
  title: string;
  subtitle?: string;
  items: Item[];
  getLabel: (item: Item) => string;
  onChange: (items: Item[]) => void;
  onClose: () => void;
}

/** Reorders with buttons, which unlike dragging work in gloves and with a screen reader. */
export function ReorderSheet<Item>({
  items,
  getLabel,
  onChange,
  ...sheetProps
}: ReorderSheetProps<Item>): ReactElement {
  const styles = useStyles();
  const [movedIndex, setMovedIndex] = useState<number | null>(null);

  function handleMove(fromIndex: number, toIndex: number): void {
    setMovedIndex(toIndex);
    onChange(moveItem(items, fromIndex, toIndex));
  }

  return (
    <Sheet {...sheetProps}>
      <View style={styles.list}>
        {items.map(getLabel).map((label, index) => (
          <View key={index} style={[styles.row, index === movedIndex && styles.movedRow]}>
            <AppText variant="value" numberOfLines={2} style={styles.label}>
              {label}
            </AppText>
            <IconButton
              icon="arrow-up"
              color="primary"
              accessibilityLabel={`Move ${label} up`}
              isDisabled={index === 0}
              onPress={() => handleMove(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              color="primary"
              accessibilityLabel={`Move ${label} down`}
              isDisabled={index === items.length - 1}
              onPress={() => handleMove(index, index + 1)}
            />
          </View>
        ))}
      </View>
      <Button label="Keep this order" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const useStyles = createStyles((palette) => ({
  list: { gap: spacing.sm, paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: palette.mutedSurface,
  },
  movedRow: { backgroundColor: palette.tones.info.fill, boxShadow: `0 0 0 2px ${palette.primary}` },
  label: { flex: 1 },
}));

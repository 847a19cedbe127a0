import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FormField, PhotoSource } from '../../../api/types';
import { AppText, Icon, type IconName, Touchable } from '../../../components/ui';
import { getAttachmentLimits } from '../../../core/surveys/fieldValidation';
import { createStyles, radius, spacing } from '../../../theme';

interface SourceTile<Source> {
  source: Source;
  label: string;
  icon: IconName;
}

export const PHOTO_TILES: SourceTile<PhotoSource>[] = [
  { source: 'camera', label: 'Take photo', icon: 'camera' },
  { source: 'library', label: 'From library', icon: 'image-multiple' },
];

export const FILE_TILES: SourceTile<'documents'>[] = [
  { source: 'documents', label: 'Add file', icon: 'paperclip' },
];

interface SourceTilesProps<Source> {
  /** The first is the main action. */
  tiles: SourceTile<Source>[];
  field: FormField;
  count: number;
  onSelect: (source: Source) => void;
}

/** The buttons that add to a field. They are disabled once `count` reaches its maximum. */
export function SourceTiles<Source>({
  tiles,
  field,
  count,
  onSelect,
}: SourceTilesProps<Source>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {tiles.map(({ source, label, icon }, index) => (
        <Touchable
          key={label}
          aria-label={`${label} for ${field.label}`}
          disabled={count >= getAttachmentLimits(field).maxCount}
          onPress={() => onSelect(source)}
          style={[styles.tile, index === 0 && styles.mainTile]}
        >
          <Icon name={icon} size={28} color="primary" />
          <AppText variant="action" color="primary" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.mutedSurface,
  },
  mainTile: { backgroundColor: palette.tones.info.fill },
  label: { textAlign: 'center' },
}));

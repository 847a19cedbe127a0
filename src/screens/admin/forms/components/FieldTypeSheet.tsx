import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FieldType } from '../../../../api/types';
import { AppText, Icon, Sheet, Touchable } from '../../../../components/ui';
import { FIELD_TYPE_LABELS } from '../../../../core/forms/formText';
import { createStyles, radius, spacing } from '../../../../theme';
import { FIELD_TYPE_APPEARANCES, FIELD_TYPES } from '../fieldTypes';

interface FieldTypeSheetProps {
  title: string;
  onSelect: (type: FieldType) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function FieldTypeSheet({ title, onSelect, onClose }: FieldTypeSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Sheet title={title} subtitle="What kind of answer do you need?" onClose={onClose}>
      <View style={styles.grid}>
        {FIELD_TYPES.map((type) => (
          <Touchable
            key={type}
            aria-label={`${FIELD_TYPE_LABELS[type]}, such as ${FIELD_TYPE_APPEARANCES[type].example}`}
            onPress={() => {
              onClose();
              onSelect(type);
            }}
            style={styles.tile}
          >
            <Icon name={FIELD_TYPE_APPEARANCES[type].icon} size={26} color="primary" />
            <AppText variant="label" style={styles.label}>
              {FIELD_TYPE_LABELS[type]}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {FIELD_TYPE_APPEARANCES[type].example}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.mutedSurface,
  },
  label: { marginTop: spacing.xs },
}));

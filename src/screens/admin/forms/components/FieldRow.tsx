import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { AppText, FieldError, Icon, IconButton, Touchable } from '../../../../components/ui';
import type { FieldContent } from '../../../../core/forms/formContent';
import { describeField, formatFieldLabel } from '../../../../core/forms/formText';
import { createStyles, radius, spacing } from '../../../../theme';
import type { OverlaySetter } from '../builderOverlay';
import { FIELD_TYPE_APPEARANCES } from '../fieldTypes';

interface FieldRowProps {
  ref?: Ref<View>;
  stepId: string;
  field: FieldContent;
  errorMessage?: string;
  setOverlay: OverlaySetter;
}

/** Memoised, because each keystroke in the builder renders a list of up to 300 fields. */
export const FieldRow = memo(function FieldRow({
  ref,
  stepId,
  field,
  errorMessage,
  setOverlay,
}: FieldRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const label = formatFieldLabel(field);
  const description = describeField(field);

  return (
    <View ref={ref} style={[styles.row, errorMessage !== undefined && styles.invalidRow]}>
      <Touchable
        aria-label={[label, description, field.required && 'Required', errorMessage]
          .filter(Boolean)
          .join(', ')}
        onPress={() =>
          navigation.navigate('FieldEditor', { stepId, fieldId: field.id, type: field.type })
        }
        style={styles.button}
      >
        <View style={styles.tile}>
          <Icon name={FIELD_TYPE_APPEARANCES[field.type].icon} size={20} color="info" />
        </View>
        <View style={styles.body}>
          <AppText variant="value" numberOfLines={3}>
            {label}
            {field.required && (
              <AppText variant="value" color="error">
                {'\u00a0*'}
              </AppText>
            )}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
          <FieldError message={errorMessage} />
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="secondaryText"
        accessibilityLabel={`Menu for field ${label}`}
        onPress={() => setOverlay({ kind: 'fieldMenu', stepId, field })}
      />
    </View>
  );
});

const useStyles = createStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  invalidRow: { backgroundColor: palette.tones.error.fill },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: { padding: 6, borderRadius: radius.input, backgroundColor: palette.tones.info.fill },
  body: { flex: 1 },
}));

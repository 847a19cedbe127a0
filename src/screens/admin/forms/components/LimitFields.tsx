import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberField } from '../../../../components/NumberField';
import type { FieldErrors } from '../../../../core/forms/fieldRules';
import type { FieldContent } from '../../../../core/forms/formContent';
import { DEFAULT_MAX_ATTACHMENT_COUNT } from '../../../../core/surveys/fieldValidation';
import { spacing } from '../../../../theme';

interface LimitInput {
  property: 'min' | 'max' | 'minCount' | 'maxCount';
  label: string;
  placeholder: string;
}

function listLimitInputs({ type, required }: FieldContent): LimitInput[] {
  if (type === 'number') {
    return [
      { property: 'min', label: 'Minimum', placeholder: 'No limit' },
      { property: 'max', label: 'Maximum', placeholder: 'No limit' },
    ];
  }
  const noun = type === 'photo' ? 'photos' : 'files';
  return [
    { property: 'minCount', label: `Fewest ${noun}`, placeholder: required ? '1' : '0' },
    { property: 'maxCount', label: `Most ${noun}`, placeholder: `${DEFAULT_MAX_ATTACHMENT_COUNT}` },
  ];
}

interface LimitFieldsProps {
  /** A number, photo or file field. */
  field: FieldContent;
  errors: FieldErrors;
  onChange: (changes: Partial<FieldContent>) => void;
}

export function LimitFields({ field, errors, onChange }: LimitFieldsProps): ReactElement {
  const isNumber = field.type === 'number';
  return (
    <View style={styles.row}>
      {listLimitInputs(field).map(({ property, ...inputProps }) => (
        <View key={property} style={styles.cell}>
          <NumberField
            {...inputProps}
            isSigned={isNumber}
            inputMode={isNumber ? 'decimal' : 'numeric'}
            value={field[property]}
            errorMessage={errors[property]}
            onChangeText={(text) => onChange({ [property]: text })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});

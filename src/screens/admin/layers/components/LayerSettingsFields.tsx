import { xor } from 'es-toolkit/array/xor';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  ChoicePill,
  ControlledTextField,
  Icon,
  LabelledField,
  PickerField,
  RadioRow,
  Sheet,
  Touchable,
} from '../../../../components/ui';
import { LAYER_COLORS, type LayerSettings } from '../../../../core/layers/layerSettings';
import { useForms } from '../../../../hooks/useForms';
import { radius, sizes, spacing } from '../../../../theme';

interface FieldProps {
  control: Control<LayerSettings>;
}

interface LayerSettingsFieldsProps extends FieldProps {
  propertyNames: string[];
}

function ColorField({ control }: FieldProps): ReactElement {
  const { field } = useController({ control, name: 'color' });
  return (
    <LabelledField label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.options}>
        {LAYER_COLORS.map(({ name, hex }) => (
          <Touchable
            key={hex}
            role="radio"
            aria-label={name}
            aria-checked={hex === field.value}
            onPress={() => field.onChange(hex)}
            style={[styles.swatch, { backgroundColor: hex }]}
          >
            {hex === field.value && <Icon name="check" hexColor="white" />}
          </Touchable>
        ))}
      </View>
    </LabelledField>
  );
}

function LabelPropertyField({ control, propertyNames }: LayerSettingsFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'labelProperty' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(propertyName: string): void {
    field.onChange(propertyName);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerField
        label="Label"
        hint="Names each feature, and any survey started on it."
        icon="label-outline"
        placeholder="Choose a property"
        valueText={field.value}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {isSheetOpen && (
        <Sheet title="Label" subtitle="Choose a property" onClose={() => setIsSheetOpen(false)}>
          {propertyNames.map((name) => (
            <RadioRow
              key={name}
              label={name}
              isSelected={name === field.value}
              onPress={() => handleSelect(name)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

function LinkedFormsField({ control }: FieldProps): ReactElement {
  const { field } = useController({ control, name: 'formIds' });
  const forms = useForms().data ?? [];
  const hint =
    forms.length > 0
      ? 'Surveyors are prompted to download the layers of their forms.'
      : 'This project has no forms yet. You can link this layer when you build one.';
  return (
    <LabelledField label="Linked forms" hint={hint}>
      <View style={styles.options}>
        {forms.map((form) => (
          <ChoicePill
            key={form.id}
            label={form.name}
            isSelected={field.value.includes(form.id)}
            onPress={() => field.onChange(xor(field.value, [form.id]))}
          />
        ))}
      </View>
    </LabelledField>
  );
}

export function LayerSettingsFields({
  control,
  propertyNames,
}: LayerSettingsFieldsProps): ReactElement {
  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label="Layer name"
        isRequired
        enterKeyHint="done"
      />
      <ColorField control={control} />
      {propertyNames.length > 0 && (
        <LabelPropertyField control={control} propertyNames={propertyNames} />
      )}
      <LinkedFormsField control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: {
    // Five to a row.
    flexBasis: '17%',
    flexGrow: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, getEmphasisBorder, getInputStyle, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { LabelledField, type LabelledFieldProps } from './LabelledField';
import { Touchable } from './Touchable';

interface PickerFieldProps extends LabelledFieldProps {
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a picker or sheet that `onPress` opens. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <LabelledField {...fieldProps}>
      <View style={[styles.box, Boolean(fieldProps.errorMessage) && styles.invalid]}>
        <Touchable
          aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
          onPress={() => onPress()}
          style={styles.button}
        >
          <Icon name={icon} size={22} color="primary" />
          <AppText color={valueText === null ? 'secondaryText' : 'text'} style={styles.value}>
            {valueText ?? placeholder}
          </AppText>
        </Touchable>
        {onClear && valueText !== null && (
          <IconButton
            icon="close"
            color="secondaryText"
            accessibilityLabel={`Clear ${fieldProps.label}`}
            onPress={onClear}
          />
        )}
      </View>
    </LabelledField>
  );
}

const useStyles = createStyles((palette) => ({
  box: getInputStyle(palette),
  invalid: getEmphasisBorder(palette.tones.error.text),
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flex: 1 },
}));

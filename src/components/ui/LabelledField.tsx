import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { FieldError } from './FieldError';
import { FieldLabel, type FieldLabelProps } from './FieldLabel';

export interface LabelledFieldProps extends FieldLabelProps {
  errorMessage?: string | null;
}

/** The label above a control, and its error below. */
export function LabelledField({
  errorMessage,
  children,
  ...labelProps
}: LabelledFieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <FieldLabel {...labelProps} />
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});

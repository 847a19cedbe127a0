import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export interface FieldLabelProps {
  label: string;
  hint?: string | null;
  isRequired?: boolean;
}

export function FieldLabel({ label, hint, isRequired }: FieldLabelProps): ReactElement {
  return (
    <View>
      <AppText variant="label">
        {label}
        {isRequired && (
          <AppText variant="label" color="error">
            {'\u00a0*'}
          </AppText>
        )}
      </AppText>
      {hint ? (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location } from '../../../../api/types';
import { AppText } from '../../../../components/ui';
import { formatAccuracy, formatCoordinates } from '../../../../core/formatting/locations';
import {
  hasAcceptedAccuracy,
  MAX_ACCEPTED_ACCURACY_M,
} from '../../../../core/surveys/surveyValidation';

function describeAccuracy(location: Location): string {
  if (location.accuracyM === null) {
    return 'Set without GPS · accuracy unknown';
  }
  const accuracy = `Recorded to ${formatAccuracy(location.accuracyM)}`;
  return hasAcceptedAccuracy(location)
    ? accuracy
    : `${accuracy} · aim for ${MAX_ACCEPTED_ACCURACY_M} m or better`;
}

interface SavedLocationRowProps {
  location: Location;
  action?: ReactNode;
}

export function SavedLocationRow({ location, action }: SavedLocationRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="label">{formatCoordinates(location)}</AppText>
        <AppText
          variant="detail"
          color={hasAcceptedAccuracy(location) ? 'secondaryText' : 'warning'}
        >
          {describeAccuracy(location)}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});

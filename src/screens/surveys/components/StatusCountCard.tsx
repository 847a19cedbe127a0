import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SURVEY_STATUS_APPEARANCE } from '../../../components/surveyStatus';
import { AppText, Icon, Touchable } from '../../../components/ui';
import { formatInteger } from '../../../core/formatting/quantities';
import type { LocalSurveyStatus } from '../../../core/surveys/survey';
import { createStyles, getCardStyle, spacing, usePalette } from '../../../theme';

interface StatusCountCardProps {
  status: LocalSurveyStatus;
  surveyCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function StatusCountCard({
  status,
  surveyCount,
  isSelected,
  onPress,
}: StatusCountCardProps): ReactElement {
  const styles = useStyles();
  const { label, icon, tone } = SURVEY_STATUS_APPEARANCE[status];
  const colors = usePalette().tones[tone];
  const selectedStyle = { backgroundColor: colors.fill, boxShadow: `0 0 0 2px ${colors.text}` };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${label}: ${surveyCount}`}
      accessibilityHint="Filters the list by this status"
      onPress={onPress}
      style={[styles.card, isSelected && selectedStyle]}
    >
      <View style={styles.countRow}>
        <Icon name={icon} size={20} hexColor={colors.accent} />
        <AppText variant="heading">{formatInteger(surveyCount)}</AppText>
      </View>
      <AppText variant="caption" color={isSelected ? tone : 'secondaryText'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  card: { ...getCardStyle(palette), flexGrow: 1, padding: spacing.sm },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

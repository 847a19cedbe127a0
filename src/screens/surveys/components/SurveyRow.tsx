import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurveyCard } from '../../../components/SurveyCard';
import { IconButton } from '../../../components/ui';
import { formatRecency } from '../../../core/formatting/dates';
import { formatSiteLabel } from '../../../core/formatting/text';
import type { SurveySummary } from '../../../database/repositories/surveyList';
import { useUserServices } from '../../../hooks/useServices';
import { sizes } from '../../../theme';
import { getSyncBadge } from '../syncBadge';

interface SurveyRowProps {
  survey: SurveySummary;
  now: Date;
  onOpenMenu: (survey: SurveySummary) => void;
}

export const SurveyRow = memo(function SurveyRow({
  survey,
  now,
  onOpenMenu,
}: SurveyRowProps): ReactElement {
  const navigation = useNavigation();
  const { user } = useUserServices();
  const siteLabel = formatSiteLabel(survey.siteLabel);

  return (
    <View>
      <SurveyCard
        siteLabel={siteLabel}
        formName={survey.formName}
        timeText={formatRecency(survey.updatedAt, now)}
        status={survey.status}
        badge={getSyncBadge(survey, user.id)}
        coverPhoto={survey.coverPhoto}
        rejectionReason={survey.rejection?.reason}
        onPress={() => navigation.navigate('Wizard', { surveyId: survey.id })}
        style={styles.card}
      />
      {/* A sibling of the card, because screen readers cannot reach a nested button. */}
      <IconButton
        icon="dots-vertical"
        color="secondaryText"
        accessibilityLabel={`Menu for ${siteLabel}`}
        onPress={() => onOpenMenu(survey)}
        style={styles.menuButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingRight: 36 },
  menuButton: { position: 'absolute', top: '50%', right: -6, marginTop: -sizes.touchTarget / 2 },
});

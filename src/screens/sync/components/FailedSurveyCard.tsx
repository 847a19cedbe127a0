import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, ListCard, ListRow } from '../../../components/ui';
import { formatSiteLabel } from '../../../core/formatting/text';
import type { QueuedSurvey } from '../../../database/repositories/outbox';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import { spacing } from '../../../theme';
import { formatFailure, getFailureAdvice } from '../queueText';
import { OtherProjectLabel } from './OtherProjectLabel';

interface FailedSurveyCardProps {
  survey: QueuedSurvey;
}

export function FailedSurveyCard({ survey }: FailedSurveyCardProps): ReactElement {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { surveyService, syncService } = useUserServices();
  const siteLabel = formatSiteLabel(survey.siteLabel);
  const errorCode = survey.syncError ?? 'unknown';
  const { remedy } = getFailureAdvice(errorCode);

  async function reopenSurvey(): Promise<void> {
    await surveyService.reopenSurvey(survey.id);
    navigation.navigate('Wizard', { surveyId: survey.id });
  }

  return (
    <ListCard>
      <ListRow
        leading={
          <View style={styles.tile}>
            <IconTile icon="alert-circle" tone="error" />
          </View>
        }
        title={siteLabel}
        detail={formatFailure(errorCode)}
      >
        <OtherProjectLabel survey={survey} />
      </ListRow>
      <View style={styles.actions}>
        {remedy === 'reopen' && (
          <Button
            variant="text"
            icon="pencil-outline"
            label="Reopen"
            accessibilityLabel={`Reopen ${siteLabel}`}
            onPress={() => void reopenSurvey().catch(showError)}
          />
        )}
        {remedy === 'rejoin' && (
          <Button
            variant="text"
            icon="key-outline"
            label="Enter invite code"
            onPress={() => navigation.navigate('InviteCode')}
          />
        )}
        <Button
          variant="text"
          icon="refresh"
          label="Retry"
          accessibilityLabel={`Retry ${siteLabel}`}
          onPress={() => void syncService.retrySurvey(survey.id).catch(showError)}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'flex-start', marginTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
});

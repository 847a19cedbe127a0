import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar, Screen, ScreenBody } from '../../../components/layout';
import { MapCard } from '../../../components/map/MapCard';
import { SiteMap } from '../../../components/map/SiteMap';
import { AnswerCards } from '../../../components/review/AnswerCards';
import { ShareReportButton } from '../../../components/review/ShareReportButton';
import { InitialsAvatar, ListRow, Notice } from '../../../components/ui';
import { formatDateTime } from '../../../core/formatting/dates';
import { useSurveyAttachments } from '../../../hooks/useSurveyAttachments';
import type { SurveyWithForm } from '../../../services/surveys/surveyService';
import { spacing } from '../../../theme';
import { formatFailure } from '../../sync/queueText';
import { LockedSurveyHeader } from './LockedSurveyHeader';
import { RejectionNotice } from './RejectionNotice';
import { SyncErrorActions } from './SyncErrorActions';

const MAP_HEIGHT = 140;

/** The read-only Review of a submitted survey, whether the user's or another person's. */
export function LockedSurvey({ survey, form }: SurveyWithForm): ReactElement {
  const { attachments } = useSurveyAttachments(survey.id);
  const { location, rejection, syncState, syncError } = survey;

  return (
    <Screen>
      <LockedSurveyHeader survey={survey} form={form} />
      <ScreenBody>
        {rejection && <RejectionNotice rejection={rejection} />}
        {syncState === 'pending' && (
          <Notice
            tone="info"
            icon="cloud-upload-outline"
            title="Waiting to upload"
            message="It is safe on this phone, and can’t be changed now."
          />
        )}
        {syncState === 'error' && (
          <Notice
            tone="error"
            icon="cloud-alert"
            title="This survey didn’t upload"
            message={formatFailure(syncError ?? 'unknown')}
          />
        )}
        <MapCard
          map={
            location && <SiteMap location={location} status={survey.status} height={MAP_HEIGHT} />
          }
        >
          <View style={styles.author}>
            <ListRow
              leading={<InitialsAvatar name={survey.authorName} />}
              title={survey.authorName}
              detail={`Submitted ${formatDateTime(survey.submittedAt ?? survey.updatedAt)}`}
            />
          </View>
        </MapCard>
        <AnswerCards {...survey} steps={form.steps} attachments={attachments} />
      </ScreenBody>
      {syncState === 'error' && <SyncErrorActions survey={survey} />}
      {syncState === 'uploaded' && (
        <ActionBar
          primary={<ShareReportButton surveyId={survey.id} siteLabel={survey.siteLabel} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  author: { marginVertical: -spacing.md },
});

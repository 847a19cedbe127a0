import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Survey } from '../../../api/types';
import { SiteMap } from '../../../components/map/SiteMap';
import { SURVEY_STATUS_APPEARANCE } from '../../../components/surveyStatus';
import { Card, InitialsAvatar } from '../../../components/ui';
import { formatDayAndTime } from '../../../core/formatting/dates';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { radius } from '../../../theme';
import { RecordSummary } from '../components/RecordCard';

const MAP_HEIGHT = 150;

interface SubmissionCardProps {
  survey: Survey;
}

/** Who sent a survey, when, and from where. */
export function SubmissionCard({ survey }: SubmissionCardProps): ReactElement {
  const now = useCurrentTime();
  return (
    <Card>
      <RecordSummary
        leading={<InitialsAvatar name={survey.authorName} />}
        title={survey.authorName}
        chip={SURVEY_STATUS_APPEARANCE[survey.status]}
        details={[`Received ${formatDayAndTime(survey.receivedAt, now)}`]}
      />
      <View style={styles.map}>
        <SiteMap location={survey.location} status={survey.status} height={MAP_HEIGHT} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.input, overflow: 'hidden' },
});

import type { ReactElement } from 'react';

import type { Survey } from '../../../api/types';
import { MapCard } from '../../../components/map/MapCard';
import { SiteMap } from '../../../components/map/SiteMap';
import { SURVEY_STATUS_APPEARANCE } from '../../../components/surveyStatus';
import { InitialsAvatar } from '../../../components/ui';
import { formatDayAndTime } from '../../../core/formatting/dates';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { RecordSummary } from '../components/RecordCard';

const MAP_HEIGHT = 150;

interface SubmissionCardProps {
  survey: Survey;
}

/** Who sent a survey, when, and from where. */
export function SubmissionCard({ survey }: SubmissionCardProps): ReactElement {
  const now = useCurrentTime();
  return (
    <MapCard
      map={<SiteMap location={survey.location} status={survey.status} height={MAP_HEIGHT} />}
    >
      <RecordSummary
        leading={<InitialsAvatar name={survey.authorName} />}
        title={survey.authorName}
        chip={SURVEY_STATUS_APPEARANCE[survey.status]}
        details={[`Received ${formatDayAndTime(survey.receivedAt, now)}`]}
      />
    </MapCard>
  );
}

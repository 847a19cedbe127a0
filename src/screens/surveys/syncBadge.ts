import type { SurveyBadge } from '../../components/SurveyCard';
import type { SyncState } from '../../core/surveys/survey';
import type { SurveySummary } from '../../database/repositories/surveyList';

const BADGES_BY_SYNC_STATE: Record<SyncState, SurveyBadge> = {
  local: { icon: 'cellphone', label: 'On this phone' },
  pending: { icon: 'cloud-upload-outline', label: 'Pending' },
  uploaded: { icon: 'cloud-check-outline', label: 'Uploaded' },
  error: { icon: 'cloud-alert', label: 'Sync error', color: 'error' },
};

export function getSyncBadge(survey: SurveySummary, userId: string): SurveyBadge {
  if (survey.authorId !== userId) {
    return { icon: 'account-outline', label: survey.authorName };
  }
  if (survey.rejection) {
    return { icon: 'message-alert-outline', label: 'Needs changes' };
  }
  // The user submitted this survey from another phone, which still holds some of its files.
  if (survey.status === 'submitted' && survey.syncState === 'uploaded') {
    return { icon: 'cloud-clock-outline', label: 'Files to come' };
  }
  return BADGES_BY_SYNC_STATE[survey.syncState];
}

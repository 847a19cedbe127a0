import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ApiClient } from '../../../api/client';
import { fetchFormVersion } from '../../../api/forms';
import { fetchSurvey, fetchSurveyHistory } from '../../../api/review';
import type { Form, HistoryEntry, Survey } from '../../../api/types';
import { ActionBar, Screen, ScreenBody, StackHeader } from '../../../components/layout';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import { AnswerCards } from '../../../components/review/AnswerCards';
import { ShareReportButton } from '../../../components/review/ShareReportButton';
import { QueryContent, SectionTitle } from '../../../components/ui';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { useAdminQuery } from '../hooks/useAdminQuery';
import { HistoryCard } from './HistoryCard';
import { RejectButton } from './RejectButton';
import { SubmissionCard } from './SubmissionCard';
import { SurveyStatusNotice } from './SurveyStatusNotice';

interface SurveyDetails {
  survey: Survey;
  form: Form;
  submissions: HistoryEntry[];
}

async function fetchSurveyDetails(api: ApiClient, surveyId: string): Promise<SurveyDetails> {
  const survey = await fetchSurvey(api, surveyId);
  const [form, submissions] = await Promise.all([
    fetchFormVersion(api, survey.formId, survey.formVersion),
    fetchSurveyHistory(api, surveyId),
  ]);
  return { survey, form, submissions };
}

/** `siteLabel` titles the screen until the survey has loaded. */
type ReviewSurveyScreenProps = StaticScreenProps<{ surveyId: string; siteLabel: string }>;

export function ReviewSurveyScreen({ route }: ReviewSurveyScreenProps): ReactElement {
  const { surveyId, siteLabel } = route.params;
  const detailsQuery = useAdminQuery({
    queryKey: ['surveyDetails', surveyId],
    fetchData: (api) => fetchSurveyDetails(api, surveyId),
  });
  const refreshControl = useRefreshControl(detailsQuery.refetch);
  const survey = detailsQuery.data?.survey;

  return (
    <Screen>
      <StackHeader title={survey?.siteLabel ?? siteLabel} subtitle={detailsQuery.data?.form.name} />
      <ScreenBody refreshControl={refreshControl}>
        <StaleDataNotice query={detailsQuery} />
        <QueryContent query={detailsQuery}>
          {(details) => (
            <>
              <SurveyStatusNotice survey={details.survey} />
              <SubmissionCard survey={details.survey} />
              <AnswerCards {...details.survey} steps={details.form.steps} />
              <SectionTitle title="History" />
              <HistoryCard survey={details.survey} submissions={details.submissions} />
            </>
          )}
        </QueryContent>
      </ScreenBody>
      {survey && (
        <ActionBar
          // The key keeps a reason typed for one submission from being sent for its successor.
          secondary={
            survey.status === 'synced' && <RejectButton key={survey.submissionId} survey={survey} />
          }
          primary={<ShareReportButton surveyId={survey.id} siteLabel={survey.siteLabel} />}
        />
      )}
    </Screen>
  );
}

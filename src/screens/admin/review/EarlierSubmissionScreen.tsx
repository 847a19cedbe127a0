import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { fetchFormVersion } from '../../../api/forms';
import type { HistoryEntry } from '../../../api/types';
import { Screen, ScreenBody, StackHeader } from '../../../components/layout';
import { AnswerCards } from '../../../components/review/AnswerCards';
import { Notice, QueryContent } from '../../../components/ui';
import { formatDateTime } from '../../../core/formatting/dates';
import { useAdminQuery } from '../hooks/useAdminQuery';

type EarlierSubmissionScreenProps = StaticScreenProps<{ formId: string; submission: HistoryEntry }>;

export function EarlierSubmissionScreen({ route }: EarlierSubmissionScreenProps): ReactElement {
  const { formId, submission } = route.params;
  const formQuery = useAdminQuery({
    queryKey: ['formVersion', formId, submission.formVersion],
    fetchData: (api) => fetchFormVersion(api, formId, submission.formVersion),
  });

  return (
    <Screen>
      <StackHeader
        title={submission.siteLabel}
        subtitle={`As submitted ${formatDateTime(submission.submittedAt)}`}
      />
      <ScreenBody>
        <Notice
          tone="info"
          icon="history"
          title="Earlier version"
          message="It’s kept for the record. Totals and exports use the latest one."
        />
        <QueryContent query={formQuery}>
          {(form) => <AnswerCards {...submission} steps={form.steps} />}
        </QueryContent>
      </ScreenBody>
    </Screen>
  );
}

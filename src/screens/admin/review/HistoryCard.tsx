import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { HistoryEntry, Survey } from '../../../api/types';
import { AppText, IconTile, ListCard, ListRow } from '../../../components/ui';
import { type HistoryEvent, listHistoryEvents } from '../../../core/admin/surveyHistory';
import { formatDateTime } from '../../../core/formatting/dates';

interface HistoryRowProps {
  survey: Survey;
  event: HistoryEvent;
}

function HistoryRow({ survey, event }: HistoryRowProps): ReactElement {
  const navigation = useNavigation();

  if (event.kind === 'rejected') {
    const { rejectedByName, rejectedAt, reason } = event.rejection;
    return (
      <ListRow
        title={`Rejected by ${rejectedByName}`}
        detail={formatDateTime(rejectedAt)}
        leading={<IconTile icon="message-alert-outline" tone="error" />}
      >
        <AppText variant="detail">“{reason}”</AppText>
      </ListRow>
    );
  }

  const { kind, submission, isCurrent } = event;
  function handleOpen(): void {
    navigation.navigate('EarlierSubmission', { formId: survey.formId, submission });
  }
  return (
    <ListRow
      title={`${kind === 'submitted' ? 'Submitted' : 'Resubmitted'} by ${survey.authorName}`}
      detail={formatDateTime(submission.submittedAt)}
      leading={<IconTile icon="send-outline" tone={isCurrent ? 'info' : 'neutral'} />}
      onPress={isCurrent ? undefined : handleOpen}
    />
  );
}

interface HistoryCardProps {
  survey: Survey;
  submissions: HistoryEntry[];
}

export function HistoryCard({ survey, submissions }: HistoryCardProps): ReactElement {
  return (
    <ListCard>
      {listHistoryEvents(submissions).map((event, index) => (
        <HistoryRow key={index} survey={survey} event={event} />
      ))}
    </ListCard>
  );
}

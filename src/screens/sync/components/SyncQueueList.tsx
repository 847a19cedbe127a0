import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ScreenList, useSyncRefreshControl } from '../../../components/layout';
import { Button, SectionTitle } from '../../../components/ui';
import type { QueuedSurvey } from '../../../database/repositories/outbox';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import type { SyncOverview } from '../hooks/useSyncOverview';
import { DraftNotice } from './DraftNotice';
import { FailedSurveyCard } from './FailedSurveyCard';
import { PendingSurveyCard } from './PendingSurveyCard';
import { SyncSummaryPanel } from './SyncSummaryPanel';

type Row =
  | { type: 'summary' | 'failedTitle' | 'pendingTitle' | 'drafts' }
  | { type: 'failed' | 'pending'; survey: QueuedSurvey };

interface SyncQueueListProps {
  overview: SyncOverview;
  now: Date;
}

function buildSection(type: 'failed' | 'pending', surveys: QueuedSurvey[]): Row[] {
  const surveyRows = surveys.map((survey) => ({ type, survey }));
  return surveys.length === 0 ? [] : [{ type: `${type}Title` }, ...surveyRows];
}

export function SyncQueueList({ overview, now }: SyncQueueListProps): ReactElement {
  const { failedSurveys, pendingSurveys, draftCount } = overview;
  const { syncService } = useUserServices();
  const showError = useErrorToast();
  const refreshControl = useSyncRefreshControl();
  const uploadingSurveyId = useStore(syncService.store, (state) => state.uploadingSurveyId);
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});
  const defaultExpandedId = uploadingSurveyId ?? pendingSurveys[0]?.id;

  function handleRetryAll(): void {
    syncService.retryAllSurveys().catch(showError);
  }

  function renderRow(row: Row): ReactElement {
    switch (row.type) {
      case 'summary':
        return (
          <SyncSummaryPanel
            pendingCount={pendingSurveys.length}
            failedCount={failedSurveys.length}
          />
        );
      case 'failedTitle': {
        const retryButton = <Button variant="text" label="Retry all" onPress={handleRetryAll} />;
        return (
          <SectionTitle title="Needs attention" action={failedSurveys.length > 1 && retryButton} />
        );
      }
      case 'failed':
        return <FailedSurveyCard survey={row.survey} />;
      case 'pendingTitle':
        return <SectionTitle title="In the queue" />;
      case 'pending': {
        const { id } = row.survey;
        const isExpanded = isExpandedById[id] ?? id === defaultExpandedId;
        return (
          <PendingSurveyCard
            survey={row.survey}
            now={now}
            isExpanded={isExpanded}
            onToggle={() => setIsExpandedById({ ...isExpandedById, [id]: !isExpanded })}
          />
        );
      }
      case 'drafts':
        return <DraftNotice draftCount={draftCount} />;
    }
  }

  return (
    <ScreenList<Row>
      data={[
        { type: 'summary' },
        ...buildSection('failed', failedSurveys),
        ...buildSection('pending', pendingSurveys),
        { type: 'drafts' },
      ]}
      keyExtractor={(row) => ('survey' in row ? row.survey.id : row.type)}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      refreshControl={refreshControl}
    />
  );
}

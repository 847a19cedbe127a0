import type { ReactElement } from 'react';

import { Screen, ScreenBody, TabHeader } from '../../components/layout';
import { QueryContent } from '../../components/ui';
import { formatDayAndTime } from '../../core/formatting/dates';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { EmptySyncQueue } from './components/EmptySyncQueue';
import { SyncNowButton } from './components/SyncNowButton';
import { SyncQueueList } from './components/SyncQueueList';
import { useSyncOverview } from './hooks/useSyncOverview';

export function SyncStatusScreen(): ReactElement {
  const now = useCurrentTime();
  const query = useSyncOverview();

  if (!query.data) {
    return (
      <Screen>
        <TabHeader title="Sync" />
        <ScreenBody>
          <QueryContent query={query}>{() => null}</QueryContent>
        </ScreenBody>
      </Screen>
    );
  }

  const { failedSurveys, pendingSurveys, draftCount, lastSyncedAt } = query.data;
  const hasQueue = failedSurveys.length + pendingSurveys.length > 0;
  return (
    <Screen>
      <TabHeader
        title="Sync"
        subtitle={
          lastSyncedAt ? `Last synced ${formatDayAndTime(lastSyncedAt, now)}` : 'Not synced yet'
        }
        action={hasQueue && <SyncNowButton variant="text" />}
      />
      {hasQueue ? (
        <SyncQueueList overview={query.data} now={now} />
      ) : (
        <EmptySyncQueue draftCount={draftCount} />
      )}
    </Screen>
  );
}

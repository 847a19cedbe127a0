import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenBody, useSyncRefreshControl } from '../../../components/layout';
import { spacing } from '../../../theme';
import { DraftNotice } from './DraftNotice';
import { SyncNowButton } from './SyncNowButton';
import { SyncSummaryPanel } from './SyncSummaryPanel';

interface EmptySyncQueueProps {
  draftCount: number;
}

export function EmptySyncQueue({ draftCount }: EmptySyncQueueProps): ReactElement {
  const refreshControl = useSyncRefreshControl();
  return (
    <ScreenBody refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <SyncSummaryPanel pendingCount={0} failedCount={0} />
      <DraftNotice draftCount={draftCount} />
      <SyncNowButton variant="filled" />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  // The tab bar already applies the bottom safe area.
  content: { paddingBottom: spacing.lg },
});

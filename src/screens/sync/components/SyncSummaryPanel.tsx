import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card, IconTile, ListRow, StateMessage } from '../../../components/ui';
import { useAppServices, useUserServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme';
import { getSyncSummary } from '../syncSummary';
import { UploadTotalsBar, UploadTotalsText } from './UploadTotals';

interface SyncSummaryPanelProps {
  pendingCount: number;
  failedCount: number;
}

/** The state of sync: a card above the queue, or an illustration when the queue is empty. */
export function SyncSummaryPanel({
  pendingCount,
  failedCount,
}: SyncSummaryPanelProps): ReactElement {
  const { connectivityStore } = useAppServices();
  const { syncService } = useUserServices();
  const networkStatus = useStore(connectivityStore, (state) => state.networkStatus);
  const phase = useStore(syncService.store, (state) => state.phase);
  const lastErrorCode = useStore(syncService.store, (state) => state.lastErrorCode);
  const summary = getSyncSummary({
    networkStatus,
    phase,
    lastErrorCode,
    pendingCount,
    failedCount,
  });

  if (pendingCount + failedCount === 0) {
    return <StateMessage {...summary} />;
  }
  const isUploading = phase === 'uploading' && pendingCount > 0 && networkStatus !== 'disconnected';
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={summary.icon} tone={summary.tone} />}
        title={summary.title}
        detail={isUploading ? <UploadTotalsText /> : summary.message}
      />
      {isUploading && (
        <View style={styles.bar}>
          <UploadTotalsBar />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  bar: { paddingBottom: spacing.md },
});

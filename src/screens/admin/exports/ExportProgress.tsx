import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar, ScreenBody } from '../../../components/layout';
import {
  Button,
  Card,
  ConfirmDialog,
  DetailRow,
  ProgressBar,
  StateMessage,
} from '../../../components/ui';
import { formatBytes } from '../../../core/formatting/quantities';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';

// The size is an estimate, so only the end of the download completes the bar.
const MAX_ESTIMATED_FRACTION = 0.99;

interface ExportProgressProps {
  receivedBytes: number;
  estimatedBytes: number;
  onCancel: () => void;
}

export function ExportProgress({
  receivedBytes,
  estimatedBytes,
  onCancel,
}: ExportProgressProps): ReactElement {
  const { isConfirming, cancelLeaving, leaveScreen } = useLeaveConfirmation(true);
  const totalBytes = Math.max(receivedBytes, estimatedBytes);
  const fraction = Math.min(receivedBytes / totalBytes, MAX_ESTIMATED_FRACTION);

  return (
    <>
      <ScreenBody contentContainerStyle={styles.content}>
        <View>
          <StateMessage
            icon="cloud-download-outline"
            title="Preparing your export"
            message="Keep Banksia open. You’ll choose where to send it next."
          />
        </View>
        <Card>
          <DetailRow
            isCompact
            label={`${formatBytes(receivedBytes)} of about ${formatBytes(totalBytes)}`}
            value={`${Math.round(fraction * 100)}%`}
          />
          <ProgressBar fraction={fraction} accessibilityLabel="Export progress" />
        </Card>
      </ScreenBody>
      <ActionBar primary={<Button variant="outlined" label="Cancel export" onPress={onCancel} />} />
      {isConfirming && (
        <ConfirmDialog
          title="Stop this export?"
          message="It hasn’t finished downloading. You can start it again later."
          confirmLabel="Stop export"
          cancelLabel="Keep going"
          isDestructive
          onConfirm={leaveScreen}
          onCancel={cancelLeaving}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});

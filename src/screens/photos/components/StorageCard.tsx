import { type ReactElement, useState } from 'react';

import { AppText, Button, Card, ConfirmDialog, QueryContent } from '../../../components/ui';
import { formatBytes } from '../../../core/formatting/quantities';
import { useFreeUpSpace, useStorageUsage } from '../hooks/useStorage';
import { StorageBreakdown } from './StorageBreakdown';

export function StorageCard(): ReactElement {
  const usageQuery = useStorageUsage();
  const freeUpSpace = useFreeUpSpace();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    freeUpSpace.mutate();
  }

  return (
    <QueryContent query={usageQuery}>
      {({ reclaimableBytes, ...usage }) => (
        <Card>
          <StorageBreakdown {...usage} />
          <Button
            variant="outlined"
            icon="broom"
            label="Free up space"
            isDisabled={reclaimableBytes === 0}
            isLoading={freeUpSpace.isPending}
            onPress={() => setIsConfirming(true)}
          />
          <AppText variant="detail" color="secondaryText">
            {reclaimableBytes === 0
              ? 'Nothing to free up. Photos and files stay here until the server has them.'
              : `${formatBytes(reclaimableBytes)} of photos and files is also on the server.`}
          </AppText>
          {isConfirming && (
            <ConfirmDialog
              title={`Free up ${formatBytes(reclaimableBytes)}?`}
              message="This removes the phone’s copies of photos and files that the server already has. You’ll need a connection to open them again. Anything not uploaded stays."
              confirmLabel="Remove copies"
              onConfirm={handleConfirm}
              onCancel={() => setIsConfirming(false)}
            />
          )}
        </Card>
      )}
    </QueryContent>
  );
}

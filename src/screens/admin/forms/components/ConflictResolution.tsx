import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Form } from '../../../../api/types';
import { ConfirmDialog, MenuSheet, Notice } from '../../../../components/ui';
import { formatDayAndTime } from '../../../../core/formatting/dates';
import { describeSteps } from '../../../../core/forms/formText';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';

interface ConflictResolutionProps {
  /** The other admin's version. */
  savedForm: Form;
  isSheetOpen: boolean;
  setIsSheetOpen: (isOpen: boolean) => void;
  onKeepBoth: () => void;
  onDiscardEdits: () => void;
}

/** Tells the admin that someone else saved the form first, and offers the resolutions. */
export function ConflictResolution({
  savedForm: { name, steps, version, updatedAt },
  isSheetOpen,
  setIsSheetOpen,
  onKeepBoth,
  onDiscardEdits,
}: ConflictResolutionProps): ReactElement {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      <Notice
        tone="warning"
        title="There’s a newer version"
        message={`Another admin saved version ${version} ${formatDayAndTime(updatedAt, currentTime)}. Your changes are safe on this phone.`}
        action={{ label: 'Choose what to keep', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <MenuSheet
          title="Another admin changed this form"
          subtitle="Nothing has been overwritten."
          onClose={() => setIsSheetOpen(false)}
          items={[
            {
              icon: 'eye-outline',
              label: 'Preview their version',
              detail: describeSteps(steps),
              onPress: () => navigation.navigate('FormPreview', { name, steps }),
            },
            {
              icon: 'content-copy',
              label: 'Keep both',
              detail: 'Saves yours as a separate, unpublished form',
              onPress: onKeepBoth,
            },
            {
              icon: 'restore',
              label: 'Use their version',
              detail: 'Discards your changes',
              isDestructive: true,
              onPress: () => setIsConfirmingDiscard(true),
            },
          ]}
        />
      )}
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={`Discard your changes to “${name}”?`}
          message={`You’ll carry on from version ${version}. You can’t undo this.`}
          confirmLabel="Discard changes"
          isDestructive
          onConfirm={onDiscardEdits}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

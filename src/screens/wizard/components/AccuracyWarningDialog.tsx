import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/ui';
import { formatAccuracy } from '../../../core/formatting/locations';
import { MAX_ACCEPTED_ACCURACY_M } from '../../../core/surveys/surveyValidation';
import type { DraftEditor } from '../../../services/surveys/draftEditor';
import { useDraftValue } from '../hooks/useDraftValue';

interface AccuracyWarningDialogProps {
  editor: DraftEditor;
  onConfirm: () => void;
  onCancel: () => void;
}

export function AccuracyWarningDialog({
  editor,
  ...handlers
}: AccuracyWarningDialogProps): ReactElement {
  const accuracyM = useDraftValue(editor, ({ location }) => location?.accuracyM ?? null);
  return (
    <ConfirmDialog
      {...handlers}
      title="Is this location close enough?"
      message={
        accuracyM === null
          ? `GPS hasn’t confirmed it to within ${MAX_ACCEPTED_ACCURACY_M} m. Check that the pin is on the right property.`
          : `It is only accurate to ${formatAccuracy(accuracyM)}, and a survey should be within ${MAX_ACCEPTED_ACCURACY_M} m. For a better one, move into the open and update it.`
      }
      confirmLabel="Use this location"
      cancelLabel="Change it"
    />
  );
}

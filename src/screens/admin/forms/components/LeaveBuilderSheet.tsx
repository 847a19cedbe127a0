import type { ReactElement } from 'react';

import { MenuSheet } from '../../../../components/ui';
import { formatFormName } from '../../../../core/forms/formText';
import { useErrorToast } from '../../../../hooks/useToast';
import { useFormDraft } from '../hooks/useFormDraft';

interface LeaveBuilderSheetProps {
  isAutosaved: boolean;
  onLeave: () => void;
  onClose: () => void;
}

export function LeaveBuilderSheet({
  isAutosaved,
  onLeave,
  onClose,
}: LeaveBuilderSheetProps): ReactElement {
  const showError = useErrorToast();
  const { editor, draft } = useFormDraft();
  return (
    <MenuSheet
      title="Leave without saving?"
      subtitle={formatFormName(draft.content.name)}
      onClose={onClose}
      items={[
        { icon: 'pencil-outline', label: 'Keep editing', onPress: onClose },
        isAutosaved && {
          icon: 'cellphone-check',
          label: 'Finish later',
          detail: 'Your changes stay on this phone',
          onPress: onLeave,
        },
        {
          icon: 'trash-can-outline',
          label: 'Discard changes',
          detail: 'You can’t undo this',
          isDestructive: true,
          onPress: () => void editor.discardDraft(draft.id).then(onLeave, showError),
        },
      ]}
    />
  );
}

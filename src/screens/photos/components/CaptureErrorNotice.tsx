import type { ReactElement } from 'react';

import { type Action, Notice } from '../../../components/ui';
import { getErrorMessage } from '../../../core/errorMessages';
import { type AppErrorCode, getErrorCode } from '../../../core/errors';
import { OPEN_SETTINGS_ACTION } from '../../../platform/systemSettings';

interface CaptureErrorNoticeProps {
  error: Error;
  onOpenCamera: () => void;
  onDismiss: () => void;
}

export function CaptureErrorNotice({
  error,
  onOpenCamera,
  onDismiss,
}: CaptureErrorNoticeProps): ReactElement {
  const permissionActions: Partial<Record<AppErrorCode, Action>> = {
    camera_permission_denied: { label: 'Allow camera', onPress: onOpenCamera },
    camera_permission_blocked: OPEN_SETTINGS_ACTION,
  };
  const action = permissionActions[getErrorCode(error)];
  return (
    <Notice
      tone="error"
      icon={action && 'camera-off'}
      message={getErrorMessage(error)}
      action={action}
      onDismiss={onDismiss}
    />
  );
}

import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog, Notice } from '../../../components/ui';
import { getMessageForCode } from '../../../core/errorMessages';
import type { AppErrorCode } from '../../../core/errors';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { playErrorHaptic } from '../../../platform/haptics';
import type { DraftEditor } from '../../../services/surveys/draftEditor';
import { spacing } from '../../../theme';

const RETRY_INTERVAL_MS = 3000;

interface SaveFailureNoticeProps {
  editor: DraftEditor;
  errorCode: AppErrorCode;
}

/** While it is mounted, it retries the save and asks before the screen closes. */
export function SaveFailureNotice({ editor, errorCode }: SaveFailureNoticeProps): ReactElement {
  const { isConfirming, cancelLeaving, leaveScreen } = useLeaveConfirmation(true);
  const reason = getMessageForCode(errorCode);

  useEffect(() => {
    playErrorHaptic();
    const interval = setInterval(() => void editor.attemptSave(), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [editor]);

  return (
    <View style={styles.notice}>
      <Notice
        tone="error"
        message={reason}
        action={{ label: 'Save now', onPress: () => void editor.attemptSave() }}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Leave without saving?"
          message={`Your latest changes will be lost when Banksia closes. ${reason}`}
          confirmLabel="Leave anyway"
          cancelLabel="Stay"
          isDestructive
          onConfirm={leaveScreen}
          onCancel={cancelLeaving}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});

import type { LocalAttachment } from '../../../core/surveys/survey';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast, useToast } from '../../../hooks/useToast';

/** Returns a function that removes an attachment from its draft and offers Undo. */
export function useAttachmentRemoval(): (attachment: LocalAttachment) => void {
  const { attachmentEditor } = useUserServices().attachmentServices;
  const showToast = useToast();
  const showError = useErrorToast();

  function offerUndo(attachment: LocalAttachment): void {
    showToast({
      message: attachment.kind === 'photo' ? 'Photo removed' : 'File removed',
      action: {
        label: 'Undo',
        onPress: () => void attachmentEditor.restoreAttachment(attachment).catch(showError),
      },
    });
  }

  return (attachment) => {
    attachmentEditor.removeAttachment(attachment).then(offerUndo).catch(showError);
  };
}

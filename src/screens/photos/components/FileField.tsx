import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FormField } from '../../../api/types';
import { FileRow } from '../../../components/attachments/FileRow';
import { DividedList, ErrorNotice, Notice } from '../../../components/ui';
import { getMessageForCode } from '../../../core/errorMessages';
import { useUserServices } from '../../../hooks/useServices';
import { useSurveyAttachments } from '../../../hooks/useSurveyAttachments';
import { spacing } from '../../../theme';
import { useAttachmentRemoval } from '../hooks/useAttachmentRemoval';
import { AttachmentFieldCard } from './AttachmentFieldCard';
import { FILE_TILES, SourceTiles } from './SourceTiles';

interface FileFieldProps {
  surveyId: string;
  field: FormField;
  errorMessage?: string | null;
}

export function FileField({ surveyId, field, errorMessage }: FileFieldProps): ReactElement {
  const { attachmentEditor } = useUserServices().attachmentServices;
  const { attachments } = useSurveyAttachments(surveyId);
  const removeAttachment = useAttachmentRemoval();
  const selection = useMutation({
    mutationFn: () => attachmentEditor.addFiles({ surveyId, fieldId: field.id }),
  });
  const files = attachments.filter(({ fieldId }) => fieldId === field.id);

  function handleAdd(): void {
    if (!selection.isPending) {
      selection.mutate();
    }
  }

  return (
    <AttachmentFieldCard field={field} count={files.length} errorMessage={errorMessage}>
      {files.length > 0 && (
        <View style={styles.files}>
          <DividedList>
            {files.map((file) => (
              <FileRow key={file.id} file={file} onRemove={() => removeAttachment(file)} />
            ))}
          </DividedList>
        </View>
      )}
      {selection.data?.map(({ fileName, errorCode }, index) => (
        <Notice
          key={index}
          tone="error"
          title={`${fileName} wasn’t added`}
          message={getMessageForCode(errorCode)}
          onDismiss={selection.reset}
        />
      ))}
      <ErrorNotice error={selection.error} />
      <SourceTiles tiles={FILE_TILES} field={field} count={files.length} onSelect={handleAdd} />
    </AttachmentFieldCard>
  );
}

const styles = StyleSheet.create({
  files: { marginVertical: -spacing.sm },
});

import { type ReactElement, useState } from 'react';

import { AppText, Icon, IconButton, InputBox, Touchable } from '../../../components/ui';
import { MAX_CAPTION_LENGTH } from '../../../core/limits';
import type { LocalAttachment } from '../../../core/surveys/survey';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import { createStyles, getInputStyle, spacing } from '../../../theme';

const PLACEHOLDER = 'Add a caption';

interface CaptionEditorProps {
  photo: LocalAttachment;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
}

/** A draft photo's caption, saved on every change. */
export function CaptionEditor({
  photo,
  isEditing,
  onEditingChange,
}: CaptionEditorProps): ReactElement {
  const styles = useStyles();
  const { attachmentEditor } = useUserServices().attachmentServices;
  const showError = useErrorToast();
  const [caption, setCaption] = useState(photo.caption ?? '');
  const handleFinish = (): void => onEditingChange(false);

  useBackHandler(handleFinish, isEditing);

  function handleChange(text: string): void {
    setCaption(text);
    attachmentEditor.setCaption(photo, text).catch(showError);
  }

  if (isEditing) {
    return (
      <InputBox
        aria-label="Caption"
        autoFocus
        multiline
        value={caption}
        placeholder={PLACEHOLDER}
        maxLength={MAX_CAPTION_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={handleChange}
        onSubmitEditing={handleFinish}
        trailing={
          <IconButton
            icon="check"
            color="primary"
            accessibilityLabel="Done"
            onPress={handleFinish}
          />
        }
      />
    );
  }
  return (
    <Touchable
      aria-label={caption ? `Edit caption: ${caption}` : PLACEHOLDER}
      onPress={() => onEditingChange(true)}
      style={styles.box}
    >
      <AppText color={caption ? 'text' : 'secondaryText'} numberOfLines={3} style={styles.caption}>
        {caption || PLACEHOLDER}
      </AppText>
      <Icon name="pencil-outline" size={20} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  box: {
    ...getInputStyle(palette),
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: palette.mutedSurface,
  },
  caption: { flex: 1 },
}));

import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Attachment, Location } from '../../../api/types';
import { AppText } from '../../../components/ui';
import type { LocalAttachment } from '../../../core/surveys/survey';
import { contentColumn, createStyles, radius, spacing } from '../../../theme';
import { CaptionEditor } from './CaptionEditor';
import { PhotoDetails } from './PhotoDetails';

interface PhotoPanelProps {
  photo: Attachment;
  /** The same photo, if its survey is a draft. */
  editablePhoto: LocalAttachment | undefined;
  siteLocation: Location | null;
}

/** The caption and details. The details are hidden during editing, so the photo stays in view. */
export function PhotoPanel({ photo, editablePhoto, siteLocation }: PhotoPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {editablePhoto ? (
        <CaptionEditor photo={editablePhoto} isEditing={isEditing} onEditingChange={setIsEditing} />
      ) : (
        photo.caption !== null && <AppText variant="label">{photo.caption}</AppText>
      )}
      {!isEditing && <PhotoDetails photo={photo} siteLocation={siteLocation} />}
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  panel: {
    flexGrow: 0,
    maxHeight: '42%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  content: { ...contentColumn, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl },
}));

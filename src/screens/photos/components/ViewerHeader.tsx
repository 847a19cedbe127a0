import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../../api/types';
import { AppText, IconButton } from '../../../components/ui';
import type { LocalAttachment } from '../../../core/surveys/survey';
import { useAttachmentShare } from '../../../hooks/useAttachmentFiles';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast, useToast } from '../../../hooks/useToast';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../../theme';
import { useAttachmentRemoval } from '../hooks/useAttachmentRemoval';

interface DraftActionsProps {
  photo: LocalAttachment;
  isCover: boolean;
}

export function DraftActions({ photo, isCover }: DraftActionsProps): ReactElement {
  const { attachmentEditor } = useUserServices().attachmentServices;
  const removeAttachment = useAttachmentRemoval();
  const showToast = useToast();
  const showError = useErrorToast();

  function handleSetCover(): void {
    attachmentEditor
      .setCoverPhoto(photo)
      .then(() => showToast({ message: 'This is the survey’s cover photo' }))
      .catch(showError);
  }

  return (
    <>
      <IconButton
        icon={isCover ? 'star' : 'star-outline'}
        color={isCover ? 'warning' : 'text'}
        accessibilityLabel={isCover ? 'Cover photo' : 'Make cover photo'}
        onPress={handleSetCover}
      />
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel="Remove photo"
        onPress={() => removeAttachment(photo)}
      />
    </>
  );
}

interface ViewerHeaderProps {
  fieldLabel: string;
  photo: Attachment;
  photoNumber: number;
  photoCount: number;
  /** Further buttons, after Share. */
  children?: ReactElement;
}

export function ViewerHeader({
  fieldLabel,
  photo,
  photoNumber,
  photoCount,
  children,
}: ViewerHeaderProps): ReactElement {
  const navigation = useNavigation();
  const share = useAttachmentShare(photo, `${fieldLabel} ${photoNumber}.jpg`);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        accessibilityLabel="Close photo"
        onPress={() => navigation.goBack()}
      />
      <View accessible role="heading" aria-live="polite" style={styles.title}>
        <AppText variant="label" {...textProps}>
          {fieldLabel}
        </AppText>
        <AppText variant="caption" color="secondaryText" {...textProps}>
          {photoNumber} of {photoCount}
        </AppText>
      </View>
      <IconButton
        icon="share-variant-outline"
        accessibilityLabel="Share photo"
        isDisabled={share.isPending}
        onPress={share.mutate}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, marginLeft: spacing.xs },
});

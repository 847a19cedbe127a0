import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AttachmentThumbnail } from '../../../components/attachments/AttachmentThumbnail';
import { AppText, Icon, ProgressBar } from '../../../components/ui';
import type { LocalAttachment } from '../../../core/surveys/survey';
import { useUserServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme';

const THUMBNAIL_SIZE = 48;

interface AttachmentUploadRowProps {
  attachment: LocalAttachment;
  name: string;
}

/** Separate from the row, so that a progress event does not re-render the thumbnail. */
function AttachmentProgress({ attachment, name }: AttachmentUploadRowProps): ReactElement {
  const { store } = useUserServices().syncService;
  const fraction = useStore(store, (state) => state.uploadFractions[attachment.id]);
  const isUploaded = attachment.uploadState === 'done';
  const progressText = fraction === undefined ? 'Waiting' : `${Math.round(fraction * 100)}%`;

  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <AppText variant="value" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {isUploaded && <Icon name="check-circle" size={16} color="success" />}
        <AppText variant="caption" color="secondaryText">
          {isUploaded ? 'Uploaded' : progressText}
        </AppText>
      </View>
      <ProgressBar fraction={isUploaded ? 1 : (fraction ?? 0)} accessibilityLabel={name} />
    </View>
  );
}

export function AttachmentUploadRow({ attachment, name }: AttachmentUploadRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AttachmentThumbnail attachment={attachment} size={THUMBNAIL_SIZE} />
      <AttachmentProgress attachment={attachment} name={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  progress: { flex: 1, gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Attachment } from '../../api/types';
import { isAwaitingUpload } from '../../core/attachments/attachment';
import { formatBytes } from '../../core/formatting/quantities';
import { useAttachmentShare, useMissingAttachmentIds } from '../../hooks/useAttachmentFiles';
import { spacing } from '../../theme';
import { AppText, Icon, IconButton, IconTile, ListRow } from '../ui';
import { getFileAppearance } from './fileAppearance';

interface FileRowProps {
  file: Attachment;
  onRemove?: () => void;
}

/** One attached file, which opens in the share sheet. */
export function FileRow({ file, onRemove }: FileRowProps): ReactElement {
  const { label, icon, tone } = getFileAppearance(file.mime);
  const fileName = file.fileName || label;
  const share = useAttachmentShare(file, fileName);
  const isMissing = useMissingAttachmentIds([file]).length > 0;
  const shareIcon = !onRemove && <Icon name="share-variant" size={20} color="secondaryText" />;

  function handleOpen(): void {
    if (!share.isPending) {
      share.mutate();
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.file}>
        <ListRow
          title={fileName}
          detail={`${label} · ${formatBytes(file.bytes)}`}
          leading={<IconTile icon={icon} tone={tone} />}
          trailing={share.isPending ? <ActivityIndicator aria-label="Opening" /> : shareIcon}
          onPress={handleOpen}
        >
          {isMissing && (
            <AppText variant="detailStrong" color="error">
              No longer on this phone
            </AppText>
          )}
          {isAwaitingUpload(file) && (
            <AppText variant="detailStrong" color="info">
              Not uploaded yet
            </AppText>
          )}
        </ListRow>
      </View>
      {onRemove && (
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          accessibilityLabel={`Remove ${fileName}`}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  file: { flex: 1 },
  removeButton: { marginRight: -spacing.md },
});

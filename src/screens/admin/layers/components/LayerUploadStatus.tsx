import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  ProgressBar,
} from '../../../../components/ui';
import { getErrorMessage } from '../../../../core/errorMessages';
import { spacing } from '../../../../theme';
import type { LayerUpload } from '../hooks/useLayerUpload';

interface LayerUploadStatusProps {
  upload: LayerUpload;
}

/** The progress of an upload, or its error. */
export function LayerUploadStatus({ upload }: LayerUploadStatusProps): ReactElement | null {
  const { fileName = '', isUploading, error, chooseFile, dismissUpload } = upload;
  const fraction = useStore(upload.fractionStore);
  const isSent = fraction >= 1;

  if (error) {
    return (
      <Notice
        tone="error"
        title={`${fileName} wasn’t uploaded`}
        message={getErrorMessage(error)}
        action={{ label: 'Choose a file', onPress: chooseFile }}
        onDismiss={dismissUpload}
      />
    );
  }
  if (!isUploading) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        title={fileName}
        detail={isSent ? 'Checking the file…' : `Uploading · ${Math.round(fraction * 100)}%`}
        leading={<IconTile icon="cloud-upload" />}
        trailing={
          // The server finishes an import whose file it has received in full.
          !isSent && (
            <IconButton
              icon="close"
              color="secondaryText"
              accessibilityLabel="Cancel upload"
              onPress={dismissUpload}
            />
          )
        }
      >
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} accessibilityLabel="Layer upload" />
        </View>
      </ListRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
});

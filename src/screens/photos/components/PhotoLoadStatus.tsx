import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Attachment } from '../../../api/types';
import { getPhotoFailure } from '../../../components/attachments/photoFailures';
import { AppText, Button, Icon } from '../../../components/ui';
import { usePhotoUri } from '../../../hooks/useAttachmentFiles';
import { applyOpacity, darkPalette, radius, spacing } from '../../../theme';

interface PhotoLoadStatusProps {
  photo: Attachment;
}

/** Lies over the pager, whose gesture layer would take the touches of a button inside a page. */
export function PhotoLoadStatus({ photo }: PhotoLoadStatusProps): ReactElement | null {
  const { data: uri, error, refetch } = usePhotoUri(photo, 'full');
  const failure = error && getPhotoFailure(error);
  if (uri !== undefined) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {failure ? (
        <View style={styles.card}>
          <Icon name={failure.icon} size={32} color="secondaryText" />
          <AppText role="alert" variant="label" style={styles.text}>
            {failure.title}
          </AppText>
          <AppText variant="detail" color="secondaryText" style={styles.text}>
            {failure.message}
          </AppText>
          {failure.canRetry && (
            <Button
              variant="text"
              label="Try again"
              onPress={() => void refetch()}
              style={styles.retryButton}
            />
          )}
        </View>
      ) : (
        <ActivityIndicator aria-label="Loading photo" style={styles.card} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none', alignItems: 'center', justifyContent: 'center' },
  card: {
    maxWidth: 280,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: applyOpacity(darkPalette.surface, 0.94),
  },
  text: { textAlign: 'center' },
  retryButton: { marginBottom: -spacing.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment, Location } from '../../../api/types';
import { AppText, Icon, type IconName } from '../../../components/ui';
import {
  describeCaptureTime,
  describePosition,
  describeStorage,
  type Description,
} from '../../../core/photos/photoDescriptions';
import { isFarFromSite } from '../../../core/photos/photoWarnings';
import { useMissingAttachmentIds } from '../../../hooks/useAttachmentFiles';
import { spacing } from '../../../theme';

interface DetailLineProps extends Description {
  icon: IconName;
  isWarning?: boolean;
}

function DetailLine({ icon, title, detail, isWarning }: DetailLineProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Icon name={icon} color={isWarning ? 'warning' : 'primary'} />
      <View style={styles.text}>
        <AppText variant="value">{title}</AppText>
        <AppText variant="caption" color={isWarning ? 'warning' : 'secondaryText'}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

interface PhotoDetailsProps {
  photo: Attachment;
  siteLocation: Location | null;
}

/** When and where a photo was taken, and where it is stored. */
export function PhotoDetails({ photo, siteLocation }: PhotoDetailsProps): ReactElement {
  const isDistant = isFarFromSite(photo, siteLocation);
  const isMissing = useMissingAttachmentIds([photo]).length > 0;
  return (
    <>
      <DetailLine icon="clock-outline" {...describeCaptureTime(photo)} />
      <DetailLine
        icon={isDistant ? 'map-marker-alert' : 'map-marker-outline'}
        isWarning={isDistant}
        {...describePosition(photo, siteLocation)}
      />
      <DetailLine
        icon={photo.remoteUrl === null ? 'cellphone' : 'cloud-check-outline'}
        isWarning={isMissing}
        {...describeStorage(photo, isMissing)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

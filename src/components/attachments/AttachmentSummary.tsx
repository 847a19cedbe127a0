import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment, FormField, Location } from '../../api/types';
import { formatCount } from '../../core/formatting/quantities';
import { spacing } from '../../theme';
import { AppText, DetailRow, DividedList } from '../ui';
import { FileRow } from './FileRow';
import { PhotoGrid } from './PhotoGrid';

interface AttachmentSummaryProps {
  field: FormField;
  attachments: Attachment[];
  siteLocation: Location | null;
}

/** The attachments of one photo or file field, in a review card. */
export function AttachmentSummary({
  field,
  attachments,
  siteLocation,
}: AttachmentSummaryProps): ReactElement {
  const { label, type } = field;
  if (attachments.length === 0) {
    return <DetailRow isCompact label={label} value={`No ${type}s`} valueColor="secondaryText" />;
  }
  return (
    <View style={type === 'photo' && styles.photos}>
      <AppText variant="detail" color="secondaryText">
        {label} · {formatCount(attachments.length, type)}
      </AppText>
      {type === 'photo' ? (
        <PhotoGrid isCompact fieldLabel={label} photos={attachments} siteLocation={siteLocation} />
      ) : (
        <DividedList>
          {attachments.map((file) => (
            <FileRow key={file.id} file={file} />
          ))}
        </DividedList>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { gap: spacing.sm },
});

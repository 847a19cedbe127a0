import type { ReactElement } from 'react';

import type { FormField, Location } from '../../../api/types';
import { PhotoGrid } from '../../../components/attachments/PhotoGrid';
import { findCoverPhoto } from '../../../core/attachments/attachment';
import { useSurveyAttachments } from '../../../hooks/useSurveyAttachments';
import { usePhotoCapture } from '../hooks/usePhotoCapture';
import { AttachmentFieldCard } from './AttachmentFieldCard';
import { CaptureErrorNotice } from './CaptureErrorNotice';
import { FailedPhotoNotice } from './FailedPhotoNotice';
import { PHOTO_TILES, SourceTiles } from './SourceTiles';

interface PhotoFieldProps {
  surveyId: string;
  field: FormField;
  siteLocation: Location | null;
  errorMessage?: string | null;
}

export function PhotoField({
  surveyId,
  field,
  siteLocation,
  errorMessage,
}: PhotoFieldProps): ReactElement {
  const { attachments, queuedPhotos, failedPhotos } = useSurveyAttachments(surveyId);
  const { capturePhotos, error, dismissError } = usePhotoCapture({ surveyId, fieldId: field.id });
  const isInField = ({ fieldId }: { fieldId: string }): boolean => fieldId === field.id;
  const photos = attachments.filter(isInField);
  const processingCount = queuedPhotos.filter(isInField).length;
  const count = photos.length + processingCount;

  return (
    <AttachmentFieldCard field={field} count={count} errorMessage={errorMessage}>
      <PhotoGrid
        fieldLabel={field.label}
        photos={photos}
        siteLocation={siteLocation}
        coverPhotoId={findCoverPhoto(attachments)?.id}
        processingCount={processingCount}
      />
      {failedPhotos.filter(isInField).map((photo) => (
        <FailedPhotoNotice key={photo.id} photo={photo} />
      ))}
      {error && (
        <CaptureErrorNotice
          error={error}
          onOpenCamera={() => capturePhotos('camera')}
          onDismiss={dismissError}
        />
      )}
      <SourceTiles tiles={PHOTO_TILES} field={field} count={count} onSelect={capturePhotos} />
    </AttachmentFieldCard>
  );
}

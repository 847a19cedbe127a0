import type { ReactElement } from 'react';

import type { Attachment, Location } from '../../api/types';
import { isAwaitingUpload } from '../../core/attachments/attachment';
import { describeDistantPhotos, describePhotoState } from '../../core/photos/photoWarnings';
import { Notice } from '../ui';

interface PhotoWarningsProps {
  photos: Attachment[];
  siteLocation: Location | null;
  missingIds: string[];
}

export function PhotoWarnings({
  photos,
  siteLocation,
  missingIds,
}: PhotoWarningsProps): ReactElement {
  const isMissing = ({ id }: Attachment): boolean => missingIds.includes(id);
  const missingMessage = describePhotoState(photos, isMissing, 'no longer on this phone');
  const uploadMessage = describePhotoState(photos, isAwaitingUpload, 'not uploaded yet');
  const distanceMessage = describeDistantPhotos(photos, siteLocation);
  return (
    <>
      {missingMessage !== null && (
        <Notice
          tone="error"
          title={missingMessage}
          message="This survey can’t upload until each missing photo is opened and removed."
        />
      )}
      {uploadMessage !== null && (
        <Notice tone="info" icon="cloud-clock-outline" message={uploadMessage} />
      )}
      {distanceMessage !== null && (
        <Notice tone="warning" icon="map-marker-alert" message={distanceMessage} />
      )}
    </>
  );
}

import { useState } from 'react';

import type { Attachment } from '../../../api/types';
import { findCoverPhoto, isLocalAttachment } from '../../../core/attachments/attachment';
import type { LocalAttachment } from '../../../core/surveys/survey';
import { useSurveyAttachments } from '../../../hooks/useSurveyAttachments';

interface ViewerPhotos {
  photos: Attachment[];
  /** -1 when the last photo has been removed. */
  currentIndex: number;
  /** The current photo, if its survey is a draft. */
  editablePhoto: LocalAttachment | undefined;
  isCover: boolean;
  selectIndex: (index: number) => void;
}

/** Follows the stored rows of photos from this phone's database. Photos from the API stay fixed. */
export function useViewerPhotos(initialPhotos: Attachment[], initialPhotoId: string): ViewerPhotos {
  const localPhoto = initialPhotos.find(isLocalAttachment);
  const { attachments, isEditable, isLoading } = useSurveyAttachments(localPhoto?.surveyId ?? null);
  const storedPhotos = attachments.filter(({ fieldId }) => fieldId === localPhoto?.fieldId);
  const photos = localPhoto && !isLoading ? storedPhotos : initialPhotos;

  // The id follows a photo that moves. The index applies once that photo has been removed.
  const [selection, setSelection] = useState<{ id?: string; index: number }>({
    id: initialPhotoId,
    index: initialPhotos.findIndex(({ id }) => id === initialPhotoId),
  });
  const foundIndex = photos.findIndex(({ id }) => id === selection.id);
  const currentIndex = foundIndex >= 0 ? foundIndex : Math.min(selection.index, photos.length - 1);

  return {
    photos,
    currentIndex,
    editablePhoto: isEditable ? storedPhotos[currentIndex] : undefined,
    isCover: findCoverPhoto(attachments) === photos[currentIndex],
    selectIndex: (index) => setSelection({ id: photos[index]?.id, index }),
  };
}

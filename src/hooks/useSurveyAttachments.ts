import { skipToken } from '@tanstack/react-query';

import type { SurveyAttachments } from '../services/attachments/attachmentServices';
import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

const NO_ATTACHMENTS: SurveyAttachments = {
  attachments: [],
  queuedPhotos: [],
  failedPhotos: [],
  isEditable: false,
};

interface SurveyAttachmentsState extends SurveyAttachments {
  isLoading: boolean;
}

/** Returns no attachments when `surveyId` is null. */
export function useSurveyAttachments(surveyId: string | null): SurveyAttachmentsState {
  const { attachmentServices } = useUserServices();
  const { data = NO_ATTACHMENTS, isLoading } = useLocalQuery({
    queryKey: ['surveyAttachments', surveyId],
    queryFn:
      surveyId === null ? skipToken : () => attachmentServices.getSurveyAttachments(surveyId),
    topics: ['attachments', 'surveys'],
  });
  return { ...data, isLoading };
}

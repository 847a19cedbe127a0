import type { LocalAttachment } from '../core/surveys/survey';
import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

const NO_ATTACHMENTS: LocalAttachment[] = [];

export function useSurveyAttachments(surveyId: string | null): {
  attachments: LocalAttachment[];
  processingCount: number;
  isLoading: boolean;
} {
  const { attachmentServices } = useUserServices();
  const { data = NO_ATTACHMENTS, isLoading } = useLocalQuery({
    queryKey: ['surveyAttachments', surveyId],
    queryFn: () => attachmentServices.listAttachments(surveyId ?? ''),
    enabled: surveyId !== null,
    topics: ['attachments'],
  });
  return { attachments: data, processingCount: 0, isLoading };
}

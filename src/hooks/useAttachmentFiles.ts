import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Attachment } from '../api/types';
import { type AttachmentVariant, getLocalPath } from '../core/attachments/attachment';
import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';
import { useErrorToast } from './useToast';

/** Finds or downloads an image. A failed download is repeated when the phone reconnects. */
export function usePhotoUri(photo: Attachment, variant: AttachmentVariant): UseQueryResult<string> {
  const { attachmentFiles } = useUserServices().attachmentServices;
  return useQuery({
    queryKey: ['photoUri', photo.id, variant, getLocalPath(photo, variant) ?? photo.remoteUrl],
    queryFn: ({ signal }) => attachmentFiles.resolveUri(photo, variant, signal),
    gcTime: 0,
    refetchOnReconnect: true,
  });
}

/** Returns the ids of those `attachments` whose only copy has disappeared from this phone. */
export function useMissingAttachmentIds(attachments: Attachment[]): string[] {
  const { attachmentFiles } = useUserServices().attachmentServices;
  const { data = [] } = useLocalQuery({
    queryKey: ['missingAttachmentIds', attachments.map(({ id, remoteUrl }) => remoteUrl ?? id)],
    queryFn: () => attachmentFiles.listMissingIds(attachments),
    enabled: attachments.some(({ remoteUrl }) => remoteUrl === null),
    topics: ['outbox'],
  });
  return data;
}

export function useAttachmentShare(
  attachment: Attachment,
  fileName: string,
): UseMutationResult<void, unknown, void> {
  const { attachmentFiles } = useUserServices().attachmentServices;
  return useMutation({
    mutationFn: () => attachmentFiles.shareAttachment(attachment, fileName),
    onError: useErrorToast(),
  });
}

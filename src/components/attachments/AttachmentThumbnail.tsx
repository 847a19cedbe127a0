import type { Attachment } from '../../api/types';

export function AttachmentThumbnail(_props: { attachment: Attachment; size: number }): null {
  return null;
}

import { hash, randomUUID } from 'node:crypto';

import type { Attachment } from '../../src/api/types';

export const EMPTY_ATTACHMENT_METADATA = {
  fileName: null,
  caption: null,
  takenAt: null,
  lat: null,
  lon: null,
  accuracyM: null,
  source: null,
  locationSource: null,
  width: null,
  height: null,
  remoteUrl: null,
};

export function buildAttachment(
  content: Uint8Array,
  overrides: Partial<Attachment> = {},
): Attachment {
  return {
    ...EMPTY_ATTACHMENT_METADATA,
    id: randomUUID(),
    fieldId: 'photos',
    kind: 'photo',
    mime: 'image/jpeg',
    bytes: content.length,
    sha256: hash('sha256', content),
    ...overrides,
  };
}

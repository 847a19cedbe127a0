import type { PhotoAdapters } from '../../../src/platform/photos';

export const photos: PhotoAdapters = {};

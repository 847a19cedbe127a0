import type { PhotoAdapters } from '../photos';

export const photos: PhotoAdapters = {};

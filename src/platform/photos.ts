export type PhotoAdapters = object;

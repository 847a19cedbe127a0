import type { Layer } from '../../api/types';
import type { BoundingBox } from '../geometry/coordinates';

/** The downloaded copy of a layer, which may be older than the server's. */
export interface LayerCopy {
  /** The GeoJSON file, relative to the documents directory. Its index is stored beside it. */
  localPath: string;
  sha256: string;
  bbox: BoundingBox;
}

export interface LayerDisplay {
  isVisible: boolean;
  /** From 0 to 1. */
  opacity: number;
}

/** An admin's preview ignores how they last showed the layer on their own map. */
export const PREVIEW_DISPLAY: LayerDisplay = { isVisible: true, opacity: 0.9 };

/** A layer as this phone holds it. */
export interface LocalLayer extends Layer, LayerDisplay {
  copy: LayerCopy | null;
}

export function getLayerDirectory(userDirectory: string): string {
  return `${userDirectory}/layers`;
}

/** True when the layer is not on this phone, or the server has a newer file. */
export function needsDownload({ copy, sha256 }: LocalLayer): boolean {
  return copy?.sha256 !== sha256;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** Returns the size whose long edge is `maxEdge`, or null when the image already fits. */
export function getReducedSize({ width, height }: ImageSize, maxEdge: number): ImageSize | null {
  const scale = maxEdge / Math.max(width, height);
  if (scale >= 1) {
    return null;
  }
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

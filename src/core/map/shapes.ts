/** Named as the native map expects, so that no vertex is copied on its way there. */
export interface Vertex {
  latitude: number;
  longitude: number;
}

export type ShapeKind = 'point' | 'line' | 'polygon';

/** One native map view. */
export interface Shape {
  id: number;
  kind: ShapeKind;
  /** The point, the line, or the polygon's closed outer ring. */
  vertices: Vertex[];
  holes: Vertex[][];
}

/** Named as the native map expects, so that vertices are passed to it without conversion. */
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

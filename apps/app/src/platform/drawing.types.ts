export interface Shape {
  key: string;
  /** SVG path data, filled. */
  path: string;
  colour: string;
}

export interface DrawingProps {
  width: number;
  height: number;
  shapes: readonly Shape[];
  /** Puts the origin in the middle, where d3's arcs expect it. */
  isCentred?: boolean;
}

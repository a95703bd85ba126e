export interface Shape {
  key: string;
  /** SVG path data. */
  path: string;
  colour: string;
  /** Draws the path as a line with round ends. Without it, the path is filled. */
  lineWidth?: number;
}

export interface DrawingProps {
  width: number;
  height: number;
  shapes: readonly Shape[];
  /** Pixels to one of the paths' units. */
  scale?: number;
  /** Puts the origin in the middle, where d3's arcs expect it. */
  isCentred?: boolean;
}

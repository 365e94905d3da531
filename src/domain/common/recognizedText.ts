/** A line of text in an image. `frame` is its bounding box, in pixels of the upright image. */
export interface RecognizedLine {
  text: string;
  frame: { left: number; top: number; width: number; height: number };
}

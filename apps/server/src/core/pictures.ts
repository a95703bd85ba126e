/** A picture is decoded many rows at a time, so its width sets the memory needed. A phone's panorama is 16,000. */
export const MAX_PICTURE_WIDTH_PX = 20_000;

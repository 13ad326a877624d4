/** An image past any of these stays as it is, and the file goes on. */
export const MAX_IMAGE_SIDE_PX = 16_384;
export const MAX_IMAGE_PIXELS = 150_000_000;
/** A print layer, which is held whole while it is made. */
export const MAX_PRINT_PIXELS = 11_000_000;

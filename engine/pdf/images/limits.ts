const MB = 1024 * 1024;

/** Past any of these the images concerned stay as they are, and the file goes on. */
export const MAX_USES_PER_STREAM = 50_000;
export const MAX_SAVED_STATES = 50_000;
export const MAX_FORM_DEPTH = 32;
export const MAX_FORM_VISITS = 50_000;
/** One page's or form's content, which is held whole. */
export const MAX_CONTENT_BYTES = 32 * MB;
export const MAX_IMAGE_SIDE_PX = 16_384;
export const MAX_IMAGE_PIXELS = 150_000_000;
/** A result, which a phone's codec holds whole. */
export const MAX_RESULT_PIXELS = 36_000_000;

/** For one stream, and for a whole file, whose pages may all share one stream. */
export function maxScannedBytes(storedBytes: number): number {
  return 4 * MB + 40 * storedBytes;
}

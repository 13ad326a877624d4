const MB = 1024 * 1024;

/** Past any of these the images concerned stay as they are, and the file goes on. */
export const MAX_USES_PER_STREAM = 50_000;
export const MAX_FORM_DEPTH = 32;
export const MAX_FORM_VISITS = 50_000;
/** One page's or form's content, which is held whole. */
export const MAX_CONTENT_BYTES = 32 * MB;
export const MAX_IMAGE_SIDE_PX = 32_768;
export const MAX_IMAGE_PIXELS = 150_000_000;
/** A result, which a phone's codec holds whole. */
export const MAX_RESULT_PIXELS = 36_000_000;

/** Pages may share their content, so a small file could otherwise ask for endless reading. */
export function maxScannedBytes(fileBytes: number): number {
  return MAX_CONTENT_BYTES + 20 * fileBytes;
}

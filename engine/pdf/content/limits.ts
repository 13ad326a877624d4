const MB = 1024 * 1024;

/** Past any of these the images and fonts concerned stay as they are, and the file goes on. */
export const MAX_USES_PER_STREAM = 50_000;
export const MAX_SAVED_STATES = 50_000;
/** The names in every different run of graphics state dictionaries, set one over another. */
export const MAX_STATE_NAME_BYTES = MB;
export const MAX_STRING_BYTES = 64 * 1024;
/** Different ones. */
export const MAX_STRINGS_PER_STREAM = 200_000;
export const MAX_FORM_DEPTH = 32;
export const MAX_FORM_VISITS = 50_000;
/** One page's or form's content, which is held whole. */
export const MAX_CONTENT_BYTES = 32 * MB;

/** For one stream, and for a whole file, whose pages may all share one stream. */
export function maxScannedBytes(storedBytes: number): number {
  return 4 * MB + 40 * storedBytes;
}

/** Names looked up on one walk, on which many pages may share content that is read once. */
export function maxLookUps(fileBytes: number): number {
  return 500_000 + fileBytes;
}

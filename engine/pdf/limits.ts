const MB = 1024 * 1024;

/** Each is far above what real files hold; a file that passes one is refused as "tooComplex". */
export const MAX_OBJECT_NUMBER = 4_000_000;
export const MAX_XREF_SECTIONS = 4096;
/** One object, without its stream's data. */
export const MAX_OBJECT_BYTES = 8 * MB;
/** A name or a number, and a run of white space or comments. Each is read without a pause. */
export const MAX_WORD_BYTES = 16 * 1024;
export const MAX_BLANK_BYTES = 256 * 1024;
/** As in PDFium. Far deeper values overflow the stack on Hermes. */
export const MAX_NESTING = 64;
/** Merging tools add a level with each file that they append. */
export const MAX_PAGE_TREE_DEPTH = 4096;
export const MAX_FILTERS = 8;
/** A decoded stream that is held whole: an object stream, a cross-reference stream, a step between filters. */
export const MAX_HELD_BYTES = 32 * MB;
/** Object streams and page contents unpack to about ten times their size; a bomb to a thousand. */
export const MAX_EXPANSION = 200;
/** So much may be unpacked at any rate. */
export const FREE_EXPANSION_BYTES = 8 * MB;
/** Boxes, or header segments, in one JPEG 2000 picture. */
export const MAX_PICTURE_PARTS = 4096;

export function maxDecodedBytes(rawBytes: number): number {
  return Math.max(FREE_EXPANSION_BYTES, rawBytes * MAX_EXPANSION);
}

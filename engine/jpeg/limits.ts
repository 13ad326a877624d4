/** A 100 MB extended XMP packet takes 1,600 segments. */
export const MAX_SEGMENTS = 10_000;
/** Progressive encoders write about ten. Each scan costs a decoder a pass over the picture. */
export const MAX_SCANS = 256;
/** Pictures after the main one that are looked into. A portrait photo has about eight. */
export const MAX_EXTRA_PICTURES = 32;
/** A profile's chunks are numbered in one byte (ICC.1, annex B.4). */
export const MAX_PROFILE_CHUNKS = 255;
/** Blocks, over all scans, that are followed to find where a picture with no end marker ends. */
export const MAX_COUNTED_BLOCKS = 8_000_000;
/** A picture past any of these keeps its coding. They hold a rewrite to about 100 MB of memory. */
export const MAX_REWRITE_COEFFICIENTS = 10_000_000;
export const MAX_REWRITE_BLOCKS = 8_000_000;
export const MAX_REWRITE_BYTES = 12_000_000;
/** A packed coefficient has 11 bits for its block's column, and one column is spare for marking the end. */
export const MAX_REWRITE_WIDTH_PX = 16_320;

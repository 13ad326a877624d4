/** A 100 MB extended XMP packet takes 1,600 segments. */
export const MAX_SEGMENTS = 10_000;
/** Progressive encoders write about ten. Each scan costs a decoder a pass over the picture. */
export const MAX_SCANS = 256;
/** Pictures after the main one that are looked into. A portrait photo has about eight. */
export const MAX_EXTRA_PICTURES = 32;
/** A profile's chunks are numbered in one byte (ICC.1, annex B.4). */
export const MAX_PROFILE_CHUNKS = 255;

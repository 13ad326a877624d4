/** Cameras write under 200 entries a directory. Entries past this go unsorted, and are removed all the same. */
export const MAX_IFD_ENTRIES = 1000;
/** How much of a block is sorted in one go. It is also the most that one JPEG segment can hold. */
export const SLICE_BYTES = 64 * 1024;
/** Real gain map descriptions are under 4 kB. */
export const MAX_GAIN_MAP_XMP_BYTES = 64 * 1024;

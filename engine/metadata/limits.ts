/** Cameras write under 200 entries a directory. Entries past this go unsorted, and are removed all the same. */
export const MAX_IFD_ENTRIES = 1000;
/** How much of a block is sorted in one go. It is also the most that one JPEG segment can hold. */
export const SLICE_BYTES = 64 * 1024;
/** Real gain map descriptions are under 4 kB. */
export const MAX_GAIN_MAP_XMP_BYTES = 64 * 1024;
/** The entries of a TIFF file, or the chunks of a WebP, that are blanked in place. A fax has about 20 a page. */
export const MAX_IN_PLACE_PARTS = 20_000;

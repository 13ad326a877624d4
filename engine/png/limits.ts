/** The largest picture that we take, 192 MB of 16-bit noise, has 24,000 chunks of libpng's usual size. */
export const MAX_CHUNKS = 100_000;
/** The largest real profiles, made for printers, are about 3 MB. */
export const MAX_PROFILE_BYTES = 16 * 1024 * 1024;
/** How much of a file's Exif and packed text is sorted into categories. The rest is removed all the same. */
export const MAX_SORTED_BYTES = 2 * 1024 * 1024;
export const MAX_SORTED_BLOCKS = 32;

/** The largest picture that we take, 192 MB of 16-bit noise, has 24,000 chunks of libpng's usual size. */
export const MAX_CHUNKS = 100_000;

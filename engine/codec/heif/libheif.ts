interface Failure {
  readonly code?: unknown;
  readonly message?: string;
}

interface DecodedChannel {
  readonly width: number;
  readonly height: number;
  readonly stride: number;
  readonly data: Uint8Array;
}

/** The calls of libheif-js that we use; the package's own types do not cover them. */
export interface Libheif {
  readonly heif_error_Ok: unknown;
  readonly heif_colorspace_RGB: unknown;
  readonly heif_chroma_interleaved_RGB: unknown;
  readonly heif_chroma_interleaved_RGBA: unknown;
  heif_context_alloc(): unknown;
  heif_context_read_from_memory(context: unknown, file: Uint8Array): Failure;
  heif_js_context_get_image_handle(context: unknown, itemId: number): Failure;
  heif_image_handle_has_alpha_channel(handle: unknown): number;
  heif_js_decode_image2(
    handle: unknown,
    space: unknown,
    chroma: unknown,
  ): Promise<Failure & { channels: DecodedChannel[] }>;
}

export interface Pixels {
  readonly width: number;
  readonly height: number;
  /** RGB or RGBA, of 8 bits each whatever the file's depth. */
  readonly channels: 3 | 4;
  readonly rows: readonly Uint8Array[];
}

/** Crops, turns and mirrors. Frees nothing: WebAssembly memory never shrinks, so the caller ends its thread. */
export async function decodeHeif(libheif: Libheif, file: Uint8Array, itemId: number): Promise<Pixels> {
  const checked = <T extends Failure>(result: T): T => {
    if (result.code && result.code !== libheif.heif_error_Ok) throw new Error(result.message);
    return result;
  };
  const context = libheif.heif_context_alloc();
  checked(libheif.heif_context_read_from_memory(context, file));
  const handle = checked(libheif.heif_js_context_get_image_handle(context, itemId));
  const channels = libheif.heif_image_handle_has_alpha_channel(handle) ? 4 : 3;
  const chroma = channels === 4 ? libheif.heif_chroma_interleaved_RGBA : libheif.heif_chroma_interleaved_RGB;
  const picture = checked(await libheif.heif_js_decode_image2(handle, libheif.heif_colorspace_RGB, chroma));
  const [{ width, height, stride, data }] = picture.channels;
  const rows = Array.from({ length: height }, (_, y) =>
    data.subarray(y * stride, y * stride + width * channels),
  );
  return { width, height, channels, rows };
}

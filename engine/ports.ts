/** All that the engine knows of the world. Paths are relative to the app's sandbox and use "/". */
export interface Host {
  readonly files: Files;
  readonly codec: Codec;
  readonly zlib: Zlib;
  /** Lets touches, keys and drawing through. */
  pause(): Promise<void>;
}

/** Read-only bytes. What `read` returns may be shared, so never write into it. */
export interface Source {
  readonly size: number;
  /** Gives fewer bytes than asked for only at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Takes bytes in order. The caller may reuse its buffer once the promise settles. */
export interface Sink {
  write(bytes: Uint8Array): Promise<void>;
}

export interface Closable {
  close(): Promise<void>;
}

/** A full disk is `Refusal("noSpace")`; any other fault is `Refusal("storageFailed")`. */
export interface Files {
  open(path: string): Promise<Source & Closable>;
  /** Makes missing folders, and empties a file that exists. */
  create(path: string): Promise<Sink & Closable>;
  /** Makes missing folders. */
  rename(from: string, to: string): Promise<void>;
  /** Takes a file or a whole folder; a missing one is no fault. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
}

/** A person's file. It can be copied and nothing else, so no code can write to it. */
export interface Original {
  readonly name: string;
  readonly uri: string;
  /** Android 10 and later hide a photo's position from apps, so our copy may lack what the original holds. */
  readonly locationMayBeHidden?: boolean;
  /** Makes missing folders. A full disk is `Refusal("noSpace")`. */
  copyTo(path: string): Promise<void>;
  /** Deletes the copy that a picker or share sheet made for us, and never the person's own file. */
  release(): Promise<void>;
}

export type CodecFormat = "jpeg" | "png" | "heic";

export interface Conversion {
  /** A JPEG, PNG or HEIF file. */
  readonly input: string;
  readonly format: CodecFormat;
  /** The upright picture is shrunk to fit this box, keeping its shape, and is never enlarged. */
  readonly maxWidth: number;
  readonly maxHeight: number;
  /** From 0 to 1, on libjpeg's scale for a JPEG. */
  readonly quality: number;
}

/**
 * What a phone offers and no more: a file in, an upright and resized file out. Its JPEGs are baseline and 4:2:0, and
 * a grey picture may come back with one channel or three. It converts to sRGB or embeds a profile, as it likes. It
 * gives no pixels and cannot be stopped.
 */
export interface Codec {
  readonly writesHeic: boolean;
  /** Makes missing folders. A full disk is `Refusal("noSpace")`. */
  convert(conversion: Conversion, output: string): Promise<void>;
}

/** Calls are synchronous, so the caller keeps each one short by the size of what it passes. */
export interface ZlibStream {
  /**
   * Gives up to `maxBytes` of output, and `input` may be reused afterwards. While it gives that many, call again with
   * no input: only a shorter answer means that all input has been taken. `isLast` tells a deflater to finish.
   */
  push(input: Uint8Array, isLast: boolean, maxBytes: number): Uint8Array;
  release(): void;
}

export interface Inflater extends ZlibStream {
  /** Whether the last block is over. Ask after a short answer. */
  hasEnded(): boolean;
}

/** The platform's zlib. The same input may deflate to other bytes on another platform. */
export interface Zlib {
  /** Takes bare deflate blocks (RFC 1951). Bad data throws, and that call's output is lost. */
  inflater(): Inflater;
  /** Gives a zlib stream with its header and checksum (RFC 1950). Levels run from 0 to 9. */
  deflater(level: number): ZlibStream;
  crc32(bytes: Uint8Array): number;
}

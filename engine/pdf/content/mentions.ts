import { latin1 } from "../../bytes/fields";
import { concat } from "../../bytes/sinks";
import { Refusal } from "../../outcomes";
import type { StreamContent } from "../objects";
import type { PdfDocument } from "../read/document";
import { filtersOf, isImageCodec, unpackInto } from "../read/filters";
import { codesOf, IS_REGULAR, IS_SPACE } from "../read/syntax/tokens";
import { withoutEscapes } from "../unparsed/entries";
import { perDocument } from "./perDocument";

/** A longer name may not be found whole. */
export const LONGEST_MENTION_CHARS = 64;
/** Room for the longest name with each character escaped, and for what follows it. */
const OVERLAP_BYTES = 4 * LONGEST_MENTION_CHARS;
const STEP_BYTES = 64 * 1024;
/** Room for the checksum, and a line end that is counted with the data. */
const TAIL_BYTES = 8;
const LOOK_BACK_BYTES = 80;
const MAX_NAMES = 100_000;
const [SLASH, OPEN, CLOSE, PERCENT, LINE_FEED, RETURN, LETTER_D, LETTER_O] = codesOf("/()%\n\rDo");

/** What a content stream names anywhere: as an operand, in a string or by chance in an inline image's data. */
export interface Mentions {
  /** Each name's bytes, and whether it plainly stands before `Do`. Null where the content cannot be read to its end. */
  readonly names: ReadonlyMap<string, boolean> | null;
  /** Where the decoded content names the JPEG filter. */
  readonly jpegFilters: readonly number[];
}

/**
 * By each stream's fingerprint, and across documents: Clean meets the same content at import, when it writes and when
 * it checks the result.
 */
const known = new Map<string, Mentions>();
let knownNames = 0;
let unnamedCount = 0;
const fingerprintsIn = perDocument(() => new Map<number, string>());

/** Searches content for names, without holding it. On Hermes that is many times as fast as following its operators. */
export async function mentionsIn(doc: PdfDocument, number: number, stream: StreamContent): Promise<Mentions> {
  const fingerprints = fingerprintsIn(doc);
  const fingerprint = fingerprints.get(number) ?? (await fingerprintOf(doc, stream));
  fingerprints.set(number, fingerprint);
  let mentions = known.get(fingerprint);
  if (mentions) return mentions;
  mentions = await search(doc, stream);
  if ((knownNames += 1 + mentions.jpegFilters.length + (mentions.names?.size ?? 0)) > MAX_NAMES) {
    known.clear();
    knownNames = 0;
  }
  known.set(fingerprint, mentions);
  return mentions;
}

/** Two checksums make a chance match impossible in practice: ours, and the one that deflated data ends with. */
async function fingerprintOf(doc: PdfDocument, stream: StreamContent): Promise<string> {
  const { data } = stream;
  const filters = await filtersOf(doc, stream);
  // Any other is known only within its document.
  if (filters.length !== 1 || filters[0].name !== "FlateDecode" || filters[0].parms)
    return `${++unnamedCount}`;
  let fingerprint = `${data.size}`;
  for (let at = 0; at < data.size; at += STEP_BYTES) {
    const bytes = await data.read(at, STEP_BYTES + TAIL_BYTES);
    fingerprint += ` ${doc.job.crc32(bytes)}`;
    if (at + bytes.length === data.size)
      return `${fingerprint} ${latin1(bytes, Math.max(0, bytes.length - TAIL_BYTES))}`;
  }
  return `${fingerprint} `;
}

async function search(doc: PdfDocument, stream: StreamContent): Promise<Mentions> {
  const names = new Map<string, boolean>();
  const jpegFilters: number[] = [];
  let window: Uint8Array = new Uint8Array(0);
  let windowStart = 0;
  const searchUpTo = (end: number): void => {
    const bytes = window;
    for (let slash = bytes.indexOf(SLASH); slash >= 0 && slash < end;) {
      let name = "";
      let at = slash + 1;
      for (const last = slash + OVERLAP_BYTES; at < last && IS_REGULAR[bytes[at]]; at++)
        name += String.fromCharCode(bytes[at]);
      name = withoutEscapes(name);
      if (name === "DCT" || name === "DCTDecode") jpegFilters.push(windowStart + slash);
      if (!names.get(name) && names.size <= MAX_NAMES) names.set(name, isDrawnAt(bytes, slash, at));
      slash = bytes.indexOf(SLASH, at);
    }
    window = bytes.subarray(end);
    windowStart += end;
  };
  const write = async (bytes: Uint8Array): Promise<void> => {
    for (let start = 0; start < bytes.length; start += STEP_BYTES) {
      if (window.length > OVERLAP_BYTES) searchUpTo(window.length - OVERLAP_BYTES);
      const step = bytes.subarray(start, start + STEP_BYTES);
      window = window.length > 0 ? concat([window, step]) : step;
      if (doc.job.isDue()) await doc.job.checkpoint();
    }
  };
  let isWhole = !(await filtersOf(doc, stream)).some(isImageCodec);
  try {
    await unpackInto({ write }, doc, stream, Infinity);
  } catch (error) {
    // Viewers draw damaged content as far as it decodes, and so far it has been searched.
    if (!(error instanceof Refusal && error.reason === "damaged")) throw error;
    isWhole = false;
  }
  searchUpTo(window.length);
  return { names: isWhole && names.size <= MAX_NAMES ? names : null, jpegFilters };
}

/** Whether `Do` follows the name, and no string or comment seems to be open. */
function isDrawnAt(bytes: Uint8Array, slash: number, nameEnd: number): boolean {
  let next = nameEnd;
  while (IS_SPACE[bytes[next]]) next++;
  if (bytes[next] !== LETTER_D || bytes[next + 1] !== LETTER_O) return false;
  for (let at = slash - 1, first = Math.max(0, slash - LOOK_BACK_BYTES); at >= first; at--) {
    const byte = bytes[at];
    if (byte === OPEN || byte === PERCENT) return false;
    if (byte === CLOSE || byte === LINE_FEED || byte === RETURN) break;
  }
  return true;
}

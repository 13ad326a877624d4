import { latin1, latin1Bytes, readUint } from "../../bytes/fields";
import { joinedSource } from "../../bytes/joinedSource";
import { memorySource, subSource } from "../../bytes/sources";
import { readPicture } from "../../jpeg/header";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { mentionsIn } from "../content/mentions";
import { MAX_HELD_BYTES } from "../limits";
import { dictOf, type PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { decode } from "../read/filters";
import { SPACE } from "../read/syntax/scan";

/** Whole groups of four, as ASCII85 needs. */
const ENCODING_STEP_BYTES = 8 * 1024;
/** Room for an inline image's dictionary on either side of its filter's name. */
const DICTIONARY_BYTES = 1024;
const IMAGE_START = new RegExp(`^[^]*\\bBI(?=${SPACE}*/)`);
const DATA_START = new RegExp(`\\bID${SPACE}`);
const ASCII_FILTER = /\/(A85|AHx|ASCII85Decode|ASCIIHexDecode)\b/;
const OTHER_FILTER = /\/(?:Fl|LZW|RL|FlateDecode|LZWDecode|RunLengthDecode)\b/;
const LENGTH_ENTRY = /\/(?:L|Length)\s+\d+/;
const GREATER_THAN = 0x3e;

/** Gives the same source where there is nothing to change. */
type Strip = (jpeg: Source) => Promise<Source>;

/** Decoded page content with each inline JPEG (ISO 32000-1, 8.9.7) passed through `strip`; null if none changed. */
export async function replaceInlineJpegs(
  doc: PdfDocument,
  stream: PdfStream,
  strip: Strip,
): Promise<Source | null> {
  const mentions = (await mentionsIn(doc, stream.ref.objectNumber, stream)).jpegFilters;
  if (mentions.length === 0) return null;
  const content = await decode(doc, stream, MAX_HELD_BYTES);
  const parts: Source[] = [];
  let copiedUpTo = 0;
  for (const mention of mentions) {
    await doc.job.checkpoint();
    const from = Math.max(copiedUpTo, mention - DICTIONARY_BYTES);
    const start = IMAGE_START.exec(latin1(content, from, mention));
    const idKeyword = start && DATA_START.exec(latin1(content, mention, mention + DICTIONARY_BYTES));
    if (!start || !idKeyword) continue;
    const dictStart = from + start[0].length;
    const dataStart = mention + idKeyword.index + idKeyword[0].length;
    const image = await replaceImage(
      doc,
      latin1(content, dictStart, dataStart),
      content.subarray(dataStart),
      strip,
    );
    if (!image) continue;
    parts.push(memorySource(content.subarray(copiedUpTo, dictStart)), image.written);
    copiedUpTo = dataStart + image.dataBytes;
  }
  return parts.length > 0 ? joinedSource([...parts, memorySource(content.subarray(copiedUpTo))]) : null;
}

/** Gives the dictionary and data to write, and how many bytes of `rest` were the old data. */
async function replaceImage(
  doc: PdfDocument,
  dictText: string,
  rest: Uint8Array,
  strip: Strip,
): Promise<{ written: Source; dataBytes: number } | null> {
  if (OTHER_FILTER.test(dictText)) throw new Refusal("unsupportedStructure", "a packed inline JPEG");
  const asciiFilter = ASCII_FILTER.exec(dictText)?.[1];
  let jpeg = memorySource(rest);
  let dataBytes: number;
  if (asciiFilter) {
    dataBytes = asciiEnd(rest, asciiFilter);
    const text = { dict: dictOf({ Filter: asciiFilter }), data: subSource(jpeg, 0, dataBytes) };
    jpeg = memorySource(await decode(doc, text, MAX_HELD_BYTES));
  } else {
    // Text that only looks like an inline image has no start marker, after at most a second line-end byte.
    if (![0, 1].some((at) => readUint(rest, at, 2) === 0xffd8)) return null;
    dataBytes = (await readPicture(jpeg, doc.job)).end ?? 0;
    jpeg = subSource(jpeg, 0, dataBytes);
  }
  const bare = await strip(jpeg);
  if (bare === jpeg) return null;
  const data = asciiFilter ? await inAscii(bare, asciiFilter, doc) : bare;
  const newDict = dictText.replace(LENGTH_ENTRY, `/L ${data.size}`);
  return { written: joinedSource([memorySource(latin1Bytes(newDict)), data]), dataBytes };
}

/** Just past ">", which in ASCII85 ends the data only after "~". */
function asciiEnd(bytes: Uint8Array, filter: string): number {
  return bytes.indexOf(GREATER_THAN, filter.includes("85") ? bytes.indexOf("~".charCodeAt(0)) : 0) + 1;
}

/** The image stays text, since readers find the end of binary inline data only by guessing. */
async function inAscii(source: Source, filter: string, doc: PdfDocument): Promise<Source> {
  const [encode, end] = filter.includes("85") ? [ascii85Of, "~>"] : [hexOf, ">"];
  const parts: Source[] = [];
  for (let start = 0; start < source.size; start += ENCODING_STEP_BYTES) {
    // White space means nothing here, and keeps "EI" from being spelt, which some readers take for the end.
    const text = encode(await source.read(start, ENCODING_STEP_BYTES)).replace(/EI/g, "E\nI");
    parts.push(memorySource(latin1Bytes(start > 0 ? `\n${text}` : text)));
    await doc.job.checkpoint();
  }
  return joinedSource([...parts, memorySource(latin1Bytes(end))]);
}

function hexOf(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** ISO 32000-1, 7.4.3. */
function ascii85Of(bytes: Uint8Array): string {
  let text = "";
  for (let at = 0, length = bytes.length; at < length; at += 4) {
    const count = Math.min(4, length - at);
    const value = readUint(bytes, at, count) * 256 ** (4 - count);
    if (value === 0 && count === 4) text += "z";
    else
      for (let place = 4; place >= 4 - count; place--)
        text += String.fromCharCode(33 + (Math.floor(value / 85 ** place) % 85));
  }
  return text;
}

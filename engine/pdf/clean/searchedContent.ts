import { latin1 } from "../../bytes/fields";
import type { PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { filtersOf } from "../read/filters";

const MAX_STREAM_BYTES = 256 * 1024;
const MAX_REMEMBERED_BYTES = 8 * 1024 * 1024;

const fruitless = new Set<string>();
let rememberedBytes = 0;

/**
 * Cleaning searches page content three times: for the findings, while writing, and in the result. Inflating is most of
 * that work, so content in which `search` found nothing is remembered, by every one of its deflated bytes.
 */
export async function searchOnce<Found>(
  doc: PdfDocument,
  stream: PdfStream,
  search: () => Promise<Found[]>,
): Promise<Found[]> {
  const { size } = stream.data;
  const [filter, ...others] = await filtersOf(doc, stream);
  const isPlainlyDeflated = filter?.name === "FlateDecode" && !filter.parms && others.length === 0;
  if (!isPlainlyDeflated || size > MAX_STREAM_BYTES) return search();

  const content = latin1(await stream.data.read(0, size));
  if (fruitless.has(content)) return [];
  const found = await search();
  if (found.length > 0) return found;
  if (rememberedBytes + size > MAX_REMEMBERED_BYTES) {
    fruitless.clear();
    rememberedBytes = 0;
  }
  fruitless.add(content);
  rememberedBytes += size;
  return found;
}

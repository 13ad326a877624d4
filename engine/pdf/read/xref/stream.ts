import { readUint } from "../../../bytes/fields";
import type { Job } from "../../../job";
import { Refusal } from "../../../outcomes";
import { MAX_HELD_BYTES, maxDecodedBytes } from "../../limits";
import type { StreamContent } from "../../objects";
import { DictReader } from "../dictReader";
import { decode } from "../filters";
import type { Subsection, XrefEntry } from "./entries";

const IN_FILE = 1;
const IN_OBJECT_STREAM = 2;

/** Reads a cross-reference stream (ISO 32000-1, 7.5.8), all of whose dictionary's values are direct. */
export async function readXrefStream(stream: StreamContent, job: Job): Promise<Subsection[]> {
  const dicts = new DictReader(job);
  const widths = (await dicts.numbers(stream.dict, "W")) ?? [];
  const ranges = (await dicts.numbers(stream.dict, "Index")) ?? [
    0,
    (await dicts.number(stream.dict, "Size")) ?? -1,
  ];
  const [typeBytes, placeBytes, generationBytes] = widths;
  const isCount = (value: number): boolean => Number.isInteger(value) && value >= 0;
  if (widths.length < 3 || placeBytes < 1 || ranges.length % 2 || ![...widths, ...ranges].every(isCount)) {
    throw new Refusal("brokenXref", "a malformed cross-reference stream");
  }
  if (widths.some((width) => width > 8)) throw new Refusal("brokenXref", "an entry's field is too wide");

  const maxBytes = Math.min(MAX_HELD_BYTES, maxDecodedBytes(stream.data.size));
  const bytes = await decode(dicts, stream, maxBytes);
  const entryBytes = typeBytes + placeBytes + generationBytes;
  const entryAt = (at: number): XrefEntry | null => {
    const type = typeBytes ? readUint(bytes, at, typeBytes) : IN_FILE;
    const place = readUint(bytes, at + typeBytes, placeBytes);
    if (type === IN_OBJECT_STREAM) return { container: place, generation: 0 };
    // Damage, which viewers repair. Object 0 holds nothing, so the file is refused if anything uses this entry.
    if (type > IN_OBJECT_STREAM) return { container: 0, generation: 0 };
    if (type !== IN_FILE || place === 0) return null;
    return { offset: place, generation: readUint(bytes, at + typeBytes + placeBytes, generationBytes) };
  };

  const subsections: Subsection[] = [];
  let used = 0;
  for (let i = 0; i < ranges.length; i += 2) {
    const start = used;
    subsections.push({
      first: ranges[i],
      count: ranges[i + 1],
      entryAt: (index) => entryAt(start + index * entryBytes),
    });
    used += ranges[i + 1] * entryBytes;
  }
  if (used > bytes.length) throw new Refusal("brokenXref", "more entries than bytes");
  return subsections;
}

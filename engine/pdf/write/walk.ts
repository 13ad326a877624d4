import type { PDFDict } from "pdf-lib";

import { nameOf, PdfStream, type StreamContent, textOfName } from "../objects";
import type { PdfDocument } from "../read/document";
import { filtersOf } from "../read/filters";
import { formatStreamDict, formatValue } from "../read/syntax/format";
import { lastKeyIn, type Reference, replaceReferences } from "../read/syntax/references";
import { after, type Later } from "../unparsed/later";
import { type OutputStyle, Output } from "./output";

const CONTAINERS = ["ObjStm", "XRef"];

export interface Replacement extends StreamContent {
  /** Runs once the data has been written. */
  release?(): Promise<void>;
}

/** Null keeps the stream as it is, and "omit" writes null in its place. `key` is the key that first led to it. */
export type StreamHook = (stream: PdfStream, key: string) => Promise<Replacement | "omit" | null>;

export interface WalkPlan {
  /** The walk starts from its references. */
  readonly trailer: PDFDict;
  readonly mergesCopies: boolean;
  /** Gives the text to write for an object that is not a stream. */
  editText(text: string, number: number): Promise<string> | string;
  readonly editStream: StreamHook;
  readonly onProgress?: (fraction: number) => void;
}

/** Objects that wait for their turn, as three lists: a record for each would take several times the memory. */
interface Reached {
  readonly numbers: number[];
  readonly newNumbers: number[];
  readonly keys: string[];
}

const noneReached = (): Reached => ({ numbers: [], newNumbers: [], keys: [] });

/** Text between looks at the clock, each of which costs as much as a short object. */
const BYTES_PER_LOOK = 512;

/** Writes what is reachable as one fresh revision, and gives the scratch file's path. */
export function rewrite(doc: PdfDocument, plan: WalkPlan, style: OutputStyle): Promise<string> {
  return doc.job.write("pdf", async (sink) => {
    const output = new Output(sink, doc.job, style);
    await output.finish(await walk(doc, plan, output));
  });
}

/**
 * Takes each reachable object through the plan's edits once, and follows only the references that the edits leave.
 * Objects are renumbered in the order reached, which depends on their content alone. Gives the renumbered trailer.
 */
export async function walk(doc: PdfDocument, plan: WalkPlan, output?: Output): Promise<string> {
  // By object number: pdf-lib would keep a `PDFRef` for each object for as long as the app runs.
  let newNumbers = new Int32Array(0);
  let reached = noneReached();
  let key = "";
  /** Text that may name a nearer key. It is searched only when a new object is reached. */
  let unsearched = "";
  const renumber = (number: number): string => {
    if (!newNumbers[number]) {
      if (number >= newNumbers.length) newNumbers = grown(newNumbers, 2 * number);
      if (unsearched) key = lastKeyIn(unsearched) ?? key;
      unsearched = "";
      reached.numbers.push(number);
      reached.newNumbers.push((newNumbers[number] = output ? output.newNumber() : 1));
      reached.keys.push(key);
    }
    return `${newNumbers[number]} 0 R`;
  };
  const follow = ({ number, generation, before }: Reference): string | Promise<string> => {
    if (before.includes("/")) unsearched = before;
    const listed = doc.generationOf(number);
    if (listed === undefined) return "null";
    // Reading refuses the file if it is the table that has the generation wrong, and the object is in use.
    if (listed !== generation) return after(doc.read(number), () => "null");
    const first = plan.mergesCopies && !newNumbers[number] ? doc.copies.firstNumberOf(number) : number;
    return typeof first === "number" ? renumber(first) : first.then(renumber);
  };

  let bytesDone = 0;
  let uncheckedBytes = 0;
  const trailer = await replaceReferences(formatValue(plan.trailer), doc.job, follow);
  // On Hermes an await costs as much as a plain object does, so none is made without need.
  while (reached.numbers.length > 0) {
    const level = reached;
    reached = noneReached();
    for (let index = 0; index < level.numbers.length; index++) {
      const number = level.numbers[index];
      const newNumber = level.newNumbers[index];
      const firstKey = level.keys[index];
      const reading = doc.read(number);
      const { text = "null", stream } = (reading instanceof Promise ? await reading : reading) ?? {};
      const outcome =
        stream && (await editStream(doc, plan, new PdfStream(doc.refTo(number), stream), firstKey));
      const edited: Replacement | undefined = outcome === "omit" ? undefined : (outcome ?? stream);
      let newText = edited ? formatStreamDict(edited.dict) : stream ? "null" : plan.editText(text, number);
      if (typeof newText !== "string") newText = await newText;
      key = firstKey;
      unsearched = "";
      newText = replaceReferences(newText, doc.job, follow);
      if (typeof newText !== "string") newText = await newText;
      if (edited) {
        if (output) await output.writeStream(newNumber, newText, edited.data);
        if (edited.release) await edited.release();
      } else if (output?.add(newNumber, newText)) await output.flush();
      bytesDone += stream ? stream.data.size : text.length / 4;
      if (!stream && (uncheckedBytes += text.length) < BYTES_PER_LOOK) continue;
      uncheckedBytes = 0;
      plan.onProgress?.(Math.min(1, bytesDone / doc.fileBytes));
      if (doc.job.isDue()) await doc.job.checkpoint();
    }
  }
  return trailer;
}

function grown(numbers: Int32Array, length: number): Int32Array<ArrayBuffer> {
  const larger = new Int32Array(length);
  larger.set(numbers);
  return larger;
}

function editStream(
  doc: PdfDocument,
  plan: WalkPlan,
  stream: PdfStream,
  key: string,
): Later<Replacement | "omit" | null> {
  // A stale reference can land on a container of objects, which would bring them along unedited.
  if (CONTAINERS.includes(textOfName(stream.dict.get(nameOf("Type"))) ?? "")) return "omit";
  return after(filtersOf(doc, stream), () => plan.editStream(stream, key));
}

import type { PDFDict } from "pdf-lib";

import { PdfStream, type StreamContent } from "../objects";
import type { PdfDocument } from "../read/document";
import { filtersOf } from "../read/filters";
import { formatStreamDict, formatValue } from "../read/syntax/format";
import { keyBefore, type Reference, replaceReferences } from "../read/syntax/references";
import { type OutputStyle, Output } from "./output";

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

interface Reached {
  readonly number: number;
  readonly key: string;
  readonly newNumber: number;
}

/** Writes what is reachable as one fresh revision, and gives the scratch file's path. */
export function rewrite(doc: PdfDocument, plan: WalkPlan, layout: OutputStyle): Promise<string> {
  return doc.job.write("pdf", async (sink) => {
    const output = new Output(sink, doc.job, layout);
    await output.start();
    await output.finish(await walk(doc, plan, output));
  });
}

/**
 * Takes each reachable object through the plan's edits once, and follows only the references that the edits leave.
 * Objects are renumbered in the order reached, which depends on their content alone. Gives the renumbered trailer.
 */
export async function walk(doc: PdfDocument, plan: WalkPlan, output?: Output): Promise<string> {
  // By object number: pdf-lib would keep a `PDFRef` for each object for as long as the app runs.
  const newNumbers = new Map<number, number>();
  let reached: Reached[] = [];
  let key = "";
  const renumber = (number: number): string => {
    let newNumber = newNumbers.get(number);
    if (newNumber === undefined) {
      newNumbers.set(number, (newNumber = output?.newNumber() ?? 0));
      reached.push({ number, key, newNumber });
    }
    return `${newNumber} 0 R`;
  };
  const follow = (reference: Reference): string | Promise<string> => {
    const { number, generation } = reference;
    key = keyBefore(reference) ?? key;
    if (doc.generationOf(number) !== generation) return "null";
    if (!plan.mergesCopies || newNumbers.has(number)) return renumber(number);
    return doc.copies.firstNumberOf(number).then(renumber);
  };

  let bytesDone = 0;
  const trailer = await replaceReferences(formatValue(plan.trailer), doc.job, follow);
  while (reached.length > 0) {
    const level = reached;
    reached = [];
    for (const { number, newNumber, key: firstKey } of level) {
      const { text = "null", stream } = (await doc.read(number)) ?? {};
      const edited = stream
        ? await editStream(doc, plan, new PdfStream(doc.refTo(number), stream), firstKey)
        : undefined;
      const newText = edited
        ? formatStreamDict(edited.dict)
        : stream
          ? "null"
          : await plan.editText(text, number);
      key = firstKey;
      const renumbered = await replaceReferences(newText, doc.job, follow);
      await output?.write(newNumber, renumbered, edited?.data);
      await edited?.release?.();
      bytesDone += stream ? stream.data.size : text.length / 4;
      plan.onProgress?.(Math.min(1, bytesDone / doc.fileBytes));
    }
  }
  return trailer;
}

async function editStream(
  doc: PdfDocument,
  plan: WalkPlan,
  stream: PdfStream,
  key: string,
): Promise<Replacement | undefined> {
  await filtersOf(doc, stream);
  const edited = await plan.editStream(stream, key);
  return edited === "omit" ? undefined : (edited ?? stream);
}

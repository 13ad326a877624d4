import { type PDFDict, PDFRef } from "pdf-lib";

import type { PdfDocument } from "./document";
import { filtersOf } from "./filters";
import { nameOf, PdfStream, type StreamContent } from "./objects";
import { type Layout, Output } from "./output";
import { formatValue } from "./syntax/format";
import { keyBefore, type Reference, replaceReferences } from "./syntax/references";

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
  editText(text: string, ref: PDFRef): Promise<string> | string;
  readonly editStream: StreamHook;
  readonly onProgress?: (fraction: number) => void;
}

interface Reached {
  readonly ref: PDFRef;
  readonly key: string;
  readonly newNumber: number;
}

/** Writes what is reachable as one fresh revision, and gives the scratch file's path. */
export function rewrite(doc: PdfDocument, plan: WalkPlan, layout: Layout): Promise<string> {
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
  const newNumbers = new Map<PDFRef, number>();
  let reached: Reached[] = [];
  let key = "";
  const numberOf = (ref: PDFRef): string => {
    let newNumber = newNumbers.get(ref);
    if (newNumber === undefined) {
      newNumbers.set(ref, (newNumber = output?.newNumber() ?? 0));
      reached.push({ ref, key, newNumber });
    }
    return `${newNumber} 0 R`;
  };
  const follow = (reference: Reference): string | Promise<string> => {
    const ref = PDFRef.of(reference.number, reference.generation);
    key = keyBefore(reference) ?? key;
    if (newNumbers.has(ref)) return numberOf(ref);
    if (!doc.has(reference.number, reference.generation)) return "null";
    return plan.mergesCopies ? doc.copies.firstOf(ref).then(numberOf) : numberOf(ref);
  };

  let bytesDone = 0;
  const trailer = await replaceReferences(formatValue(plan.trailer), doc.job, follow);
  while (reached.length > 0) {
    const level = reached;
    reached = [];
    for (const { ref, newNumber, key: firstKey } of level) {
      const { text = "null", stream } = (await doc.read(ref.objectNumber)) ?? {};
      const edited = stream ? await editStream(doc, plan, new PdfStream(ref, stream), firstKey) : undefined;
      const newText = edited ? textOf(edited) : stream ? "null" : await plan.editText(text, ref);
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

function textOf({ dict }: StreamContent): string {
  const copy = dict.clone();
  copy.delete(nameOf("Length"));
  return formatValue(copy);
}

import { copyInto } from "../bytes/sources";
import type { Job, OpenFile } from "../job";
import { blameOn, type Note, Refusal } from "../outcomes";
import { PROFILES } from "../profiles";
import { FORMATS } from "./formats";
import { detectKind, type FileKind } from "./kinds";
import type { Batch, FileItem } from "./model";

/** A complete result that has been read back but has no name yet, and what its row should say. */
export interface Draft {
  readonly file: OpenFile;
  readonly kind: FileKind;
  readonly changes: Partial<FileItem>;
}

type ValidItem = FileItem & { readonly kind: FileKind };

export async function compressFile(item: ValidItem, batch: Batch, job: Job): Promise<Draft> {
  const format = FORMATS[item.kind];
  const original = await job.open(item.workingCopyUri);
  const settings = { profile: PROFILES[batch.profile ?? "balanced"], targetBytes: batch.targetBytes };
  const { path, notes = [], step = null } = await format.compress(original, settings, job);
  const result = path === null ? original : await job.open(path);
  const isSmaller = result.size < original.size;
  const file = isSmaller ? result : original;
  const missed = item.kind === "pdf" && batch.targetBytes !== null && file.size > batch.targetBytes;
  const status = missed ? "targetMissed" : "done";
  if (isSmaller) {
    const kind = await readBack(result, item, job);
    return { file, kind, changes: { status, step, notes: [...notes, ...signatureNotes(item)] } };
  }

  const keptNotes: Note[] = notes.filter((note) => note !== "heicToJpeg");
  if (!keptNotes.some((note) => note.endsWith("Kept"))) keptNotes.unshift("alreadyOptimal");
  if ((await format.findMetadata(original, job)).categories.has("location")) keptNotes.push("keepsLocation");
  if (path !== null) await job.discard(path);
  // A copy, since Retry needs the working copy until the row is stored.
  const copy = await job.open(await job.write(item.kind, (sink) => copyInto(sink, original)));
  return { file: copy, kind: item.kind, changes: { status, notes: keptNotes } };
}

export async function cleanFile(item: ValidItem, job: Job): Promise<Draft> {
  const format = FORMATS[item.kind];
  const file = await job.open(await format.clean(await job.open(item.workingCopyUri), job));
  const kind = await readBack(file, item, job);
  const left = await format.findMetadata(file, job).catch(blameOn("resultUnreadable"));
  if (left.categories.size > 0) throw new Refusal("metadataRemains", [...left.categories].join());

  const findings = item.findings.map((finding) => ({
    ...finding,
    removed: finding.present && !left.categories.has(finding.category),
  }));
  const notes: Note[] = [...item.notes, ...signatureNotes(item)];
  if (!findings.some((finding) => finding.present)) notes.unshift("alreadyClean");
  return { file, kind, changes: { status: "done", findings, notes } };
}

function signatureNotes(item: FileItem): Note[] {
  return item.isSigned ? ["signatureBroken"] : [];
}

async function readBack(result: OpenFile, item: FileItem, job: Job): Promise<FileKind> {
  const kind = await detectKind(result).catch(blameOn("resultUnreadable"));
  const { pageCount = null } = await FORMATS[kind].inspect(result, job).catch(blameOn("resultUnreadable"));
  if (pageCount !== item.pageCount) throw new Refusal("resultUnreadable", "the page count changed");
  return kind;
}

import { copyInto } from "../bytes/sources";
import type { Facts } from "../format";
import type { Job, OpenFile } from "../job";
import { blameOn, type CompressNote, type Note, Refusal } from "../outcomes";
import { PROFILES } from "../profiles";
import { FORMATS } from "./formats";
import { detectKind, type FileKind } from "./kinds";
import { type Batch, type FileItem, hasCopy } from "./model";
import { strippedCopy } from "./strippedCopy";

/** A complete result that has been read back but has no name yet, and what its row should say. */
export interface UnnamedResult {
  readonly file: OpenFile;
  readonly kind: FileKind;
  readonly changes: Partial<FileItem>;
}

type ValidItem = FileItem & { readonly kind: FileKind; readonly workingCopyUri: string };

/** Notes that say why a file was not shrunk, other than that it would get no smaller. */
const REASONS_TO_KEEP: readonly CompressNote[] = [
  "animationKept",
  "transparencyKept",
  "severalPicturesKept",
  "coloursKept",
];

export async function processFile(item: FileItem, batch: Batch, job: Job): Promise<UnnamedResult> {
  if (item.kind === null || !hasCopy(item)) throw new Refusal("unreadable");
  if (item.isSigned && !batch.signedConfirmed) throw new Refusal("signedUnconfirmed");
  const valid = { ...item, kind: item.kind };
  return batch.mode === "clean" ? cleanFile(valid, job) : compressFile(valid, batch, job);
}

async function compressFile(item: ValidItem, batch: Batch, job: Job): Promise<UnnamedResult> {
  const format = FORMATS[item.kind];
  const original = await job.open(item.workingCopyUri);
  const settings = { profile: PROFILES[batch.profile ?? "balanced"], targetBytes: batch.targetBytes };
  const made = await format.compress(original, settings, job);
  const { path, notes = [], step = null, bulk = null, keptAttachments, hadLeftovers } = made;
  const compressed = path === null ? null : await job.open(path);
  const isUsed = compressed !== null && (compressed.size < original.size || hadLeftovers);
  const changed = isUsed ? compressed : await strippedCopy(item.kind, original, compressed, job);
  const missed =
    item.kind === "pdf" && batch.targetBytes !== null && (changed ?? original).size > batch.targetBytes;
  const changesWith = (told: readonly Note[]): Partial<FileItem> => ({
    status: missed ? "targetMissed" : "done",
    bulk,
    keptAttachments: keptAttachments ?? [],
    notes: keptAttachments ? [...told, "attachmentsStay"] : told,
  });
  if (changed) {
    const { kind, widthPx = null, heightPx = null } = await readBack(changed, item, job);
    const told = changed === compressed ? notes : notesOfKept(notes, "metadataOnly");
    const changes = changesWith([...told, ...signatureNotes(item)]);
    return { file: changed, kind, changes: { ...changes, step, outWidthPx: widthPx, outHeightPx: heightPx } };
  }

  if (path !== null) await job.discard(path);
  // A copy, since the working copy is not the runner's to move.
  const file = await job.open(await job.write(item.kind, (sink) => copyInto(sink, original)));
  const changes = changesWith(notesOfKept(notes, "alreadyOptimal"));
  return {
    file,
    kind: item.kind,
    changes: { ...changes, outWidthPx: item.widthPx, outHeightPx: item.heightPx },
  };
}

/** For a file whose compressed form is not used. `outcome` is said unless a note gives a better reason. */
function notesOfKept(notes: readonly CompressNote[], outcome: CompressNote): CompressNote[] {
  const kept = notes.filter((note) => note !== "heicToJpeg");
  return kept.some((note) => REASONS_TO_KEEP.includes(note)) ? kept : [outcome, ...kept];
}

async function cleanFile(item: ValidItem, job: Job): Promise<UnnamedResult> {
  const format = FORMATS[item.kind];
  const file = await job.open(await format.clean(await job.open(item.workingCopyUri), job));
  const { kind } = await readBack(file, item, job);
  const left = await format.findMetadata(file, job).catch(blameOn("resultUnreadable"));
  if (left.categories.size > 0) throw new Refusal("metadataRemains", [...left.categories].join());

  const findings = item.findings.map((finding) => ({
    ...finding,
    removed: finding.present && !left.categories.has(finding.category),
  }));
  const notes: Note[] = [...item.notes, ...signatureNotes(item)];
  const isUnsure = notes.includes("attachmentsStay");
  if (!isUnsure && !findings.some((finding) => finding.present)) notes.unshift("alreadyClean");
  return { file, kind, changes: { status: "done", findings, notes } };
}

function signatureNotes(item: FileItem): Note[] {
  return item.isSigned ? ["signatureBroken"] : [];
}

async function readBack(result: OpenFile, item: FileItem, job: Job): Promise<Facts & { kind: FileKind }> {
  const kind = await detectKind(result).catch(blameOn("resultUnreadable"));
  const facts = await FORMATS[kind].inspect(result, job).catch(blameOn("resultUnreadable"));
  if ((facts.pageCount ?? null) !== item.pageCount)
    throw new Refusal("resultUnreadable", "the page count changed");
  return { ...facts, kind };
}

import { emptyReport, type MetadataReport } from "../../format";
import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { refuseXfa } from "../inspect";
import { nameOf, type PdfStream } from "../objects";
import { PdfDocument } from "../read/document";
import { claimedStandard } from "../standards";
import { after } from "../unparsed/later";
import { type Replacement, rewrite, walk, type WalkPlan } from "../write/walk";
import { Attachments, type Nesting, outermost } from "./attachments";
import { CleanRules } from "./cleanRules";
import { Editor } from "./editor";
import { Findings } from "./findings";
import { type Leftovers, leftoversOf } from "./leftovers";
import { Places } from "./places";
import { SoughtNames } from "./soughtNames";
import { stripMarkup, stripStream } from "./streams";
import { isMarkup } from "./texts";

/** Nearly every file takes one. */
const MAX_WALKS = 4;

/** What one walk finds out, and a next one starts from. */
interface Knowledge {
  readonly leftovers: Leftovers;
  readonly places: Places;
  readonly soughtNames: SoughtNames;
}

export async function clean(file: Source, job: Job, nesting = outermost(file.size)): Promise<string> {
  const doc = await PdfDocument.open(file, job);
  await refuseXfa(doc);
  const onProgress =
    nesting.depth > 0 ? undefined : (fraction: number): void => void (job.progress = fraction);
  // Packing objects costs most of the time, so it is done only where the result would otherwise grow.
  const style = { version: doc.version, isPacked: doc.usesObjectStreams };
  let path: string | undefined;
  return untilSettled(doc, nesting, async (known) => {
    if (path) await job.discard(path);
    return (path = await rewrite(doc, { ...cleaningPlan(doc, nesting, known), onProgress }, style));
  });
}

/** Walks exactly as `clean` does, without writing, so the two cannot disagree. */
export async function findMetadata(
  file: Source,
  job: Job,
  nesting = outermost(file.size),
): Promise<MetadataReport> {
  const doc = await PdfDocument.open(file, job);
  const findings = await untilSettled(doc, nesting, async (known) => {
    const found = new Findings(doc, emptyReport());
    await walk(doc, cleaningPlan(doc, nesting, known, found));
    return found;
  });
  const { report } = findings;
  await findings.classifyTrailer();
  await findings.classifyLeftovers(await leftoversOf(doc));
  const standard = await claimedStandard(doc);
  if (standard?.isInvoice) report.notes.add("eInvoice");
  if (standard?.name === "PDF/A") report.notes.add("pdfA");
  await findings.remarks.noteCroppedPages();
  await doc.store.checkUnreadEntries();
  if (doc.hasUnreadData) report.categories.add("xmp");
  await findings.classifyEarlierRevisions();
  return report;
}

/**
 * A walk edits each object when it first meets it. Where a later object shows that to have been wrong, as when it
 * points at the same one as something else, or seeks a name that has gone, the walk is made again.
 */
async function untilSettled<T>(
  doc: PdfDocument,
  { budget }: Nesting,
  run: (known: Knowledge) => Promise<T>,
): Promise<T> {
  const known = {
    leftovers: await leftoversOf(doc),
    places: new Places(),
    soughtNames: new SoughtNames(doc),
  };
  const { bytes } = budget;
  for (let count = 0; count < MAX_WALKS; count++) {
    budget.bytes = bytes;
    known.places.startWalk();
    const result = await run(known);
    if (!(await known.soughtNames.learn()) && !known.places.hasLearnt) return result;
  }
  throw new Refusal("unsupportedStructure", "objects serve as too many things");
}

function cleaningPlan(doc: PdfDocument, nesting: Nesting, known: Knowledge, findings?: Findings): WalkPlan {
  const { leftovers, places, soughtNames } = known;
  const editor = new Editor(doc, new CleanRules(doc, soughtNames, findings), places);
  const attachments = new Attachments(doc, nesting, { clean, findMetadata });
  const cleanAttachment = async (stream: PdfStream): Promise<Replacement | null> => {
    if (!findings) return (await attachments.clean(stream)).replacement;
    findings.addAttachment(stream.ref.objectNumber, await attachments.findMetadata(stream));
    return null;
  };
  const onUnreadable = (error: unknown): null => {
    if (!isUnreadablePicture(error)) throw error;
    // It may hide anything, though the PDF around it is whole.
    if (!findings) throw new Refusal("unsupportedStructure", "a picture inside cannot be read");
    findings.add(["xmp"]);
    return null;
  };
  return {
    trailer: editor.trailerWith([]),
    // Pictures that differ only in their metadata would merge on a second cleaning, which must change nothing.
    mergesCopies: false,
    editText: (text, number) =>
      after(leftovers.takeFrom(text, number), (left) => editor.editObject(left, number)),
    async editStream(stream, key) {
      const number = stream.ref.objectNumber;
      const type = stream.dict.get(nameOf("Type"));
      if (type === nameOf("Metadata")) {
        await findings?.classifyPacket(stream);
        return "omit";
      }
      const editing = after(leftovers.takeFromStream(stream), () =>
        editor.editStreamDict(stream.dict, number),
      );
      if (editing) await editing;
      const place = places.of(number).ofStream();
      if (type === nameOf("EmbeddedFile") || place.has("attachment")) return cleanAttachment(stream);
      if (isMarkup(place)) return stripMarkup(doc, stream, place, findings?.report);
      const stripping = stripStream(doc, stream, leftovers.keyOf(stream, key), {
        keepsProfile: true,
        report: findings?.report,
      });
      return stripping instanceof Promise ? stripping.catch(onUnreadable) : stripping;
    },
  };
}

function isUnreadablePicture(error: unknown): boolean {
  return error instanceof Refusal && ["damaged", "cutOff", "unsupportedStructure"].includes(error.reason);
}

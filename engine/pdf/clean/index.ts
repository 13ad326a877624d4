import { emptyReport, type MetadataReport } from "../../format";
import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { isUndrawnPicture } from "../content/undrawn";
import { refuseXfa } from "../inspect";
import { nameOf } from "../objects";
import { PdfDocument } from "../read/document";
import { claimedStandard } from "../standards";
import { rewrite, walk, type WalkPlan } from "../write/walk";
import { Attachments, type Nesting, outermost } from "./attachments";
import { Findings } from "./findings";
import { KeyRemover } from "./keyRemover";
import { includes } from "./kinds";
import { stripStream } from "./streams";

export async function clean(file: Source, job: Job, nesting = outermost(file.size)): Promise<string> {
  const doc = await PdfDocument.open(file, job);
  await refuseXfa(doc);
  const onProgress =
    nesting.depth > 0 ? undefined : (fraction: number): void => void (job.progress = fraction);
  // Packing objects costs most of the time, so it is done only where the result would otherwise grow.
  return rewrite(
    doc,
    { ...cleaningPlan(doc, nesting), onProgress },
    { version: doc.version, isPacked: doc.usesObjectStreams },
  );
}

/** Walks exactly as `clean` does, without writing, so the two cannot disagree. */
export async function findMetadata(
  file: Source,
  job: Job,
  nesting = outermost(file.size),
): Promise<MetadataReport> {
  const doc = await PdfDocument.open(file, job);
  const findings = new Findings(doc, emptyReport());
  const { report } = findings;
  await findings.classifyTrailer();
  if ((await claimedStandard(doc))?.name === "PDF/A") report.notes.add("pdfA");
  await walk(doc, cleaningPlan(doc, nesting, findings));
  await findings.remarks.noteCroppedPages();
  await doc.store.checkUnreadEntries();
  if (doc.hasUnreadData) report.categories.add("xmp");
  await findings.classifyEarlierRevisions();
  return report;
}

function cleaningPlan(doc: PdfDocument, nesting: Nesting, findings?: Findings): WalkPlan {
  const remover = new KeyRemover(doc, "clean", findings);
  const attachments = new Attachments(doc, nesting, { clean, findMetadata });
  return {
    trailer: remover.trailerOf(["Root"]),
    // Pictures that differ only in their metadata would merge on a second cleaning, which must change nothing.
    mergesCopies: false,
    editText: (text, number) => remover.editText(text, number),
    async editStream(stream, key) {
      const number = stream.ref.objectNumber;
      const type = stream.dict.get(nameOf("Type"));
      if (type === nameOf("Metadata") || (await isUndrawnPicture(doc, stream))) {
        await findings?.classifyOmitted(stream);
        return "omit";
      }
      await remover.editStreamDict(stream.dict, number);
      if (type === nameOf("EmbeddedFile") || includes(remover.places.of(number), "attachment")) {
        if (!findings) return attachments.clean(stream);
        findings.addAttachment(number, await attachments.findMetadata(stream));
        return null;
      }
      return stripStream(doc, stream, key, { keepsProfile: true, report: findings?.report }).catch(
        (error: unknown) => {
          if (!isUnreadablePicture(error)) throw error;
          // It may hide anything, though the PDF around it is whole.
          if (!findings) throw new Refusal("unsupportedStructure", "a picture inside cannot be read");
          findings.report.categories.add("xmp");
          return null;
        },
      );
    },
  };
}

function isUnreadablePicture(error: unknown): boolean {
  return error instanceof Refusal && ["damaged", "cutOff", "unsupportedStructure"].includes(error.reason);
}

import { emptyReport, type MetadataReport } from "../../format";
import type { Job } from "../../job";
import { Refusal, type SafetyNote } from "../../outcomes";
import type { Source } from "../../ports";
import { refuseXfa } from "../inspect";
import { dictOf, nameOf } from "../objects";
import { PdfDocument } from "../read/document";
import { claimedStandard } from "../standards";
import { rewrite, walk, type WalkPlan } from "../write/walk";
import { Findings } from "./findings";
import { KeyRemover } from "./keyRemover";
import { stripPictures } from "./pictures";

/** What stays on purpose, by the text that shows it. */
const SIGNS_OF_NOTES: readonly (readonly [SafetyNote, RegExp])[] = [
  ["attachmentsStay", /\/EF\s*(?:<<|\d+\s+\d+\s+R)/],
  ["certificateStays", /\/ByteRange\s*\[|\/Certs\b/],
  [
    "commentsStay",
    /\/Subtype\s*\/(?:Text|FreeText|Line|Square|Circle|Poly\w+|Highlight|Underline|Squiggly|StrikeOut|Stamp|Caret|Ink|Sound|Redact)\b/,
  ],
];

export async function clean(file: Source, job: Job): Promise<string> {
  const doc = await PdfDocument.open(file, job);
  await refuseXfa(doc);
  const onProgress = (fraction: number): void => void (job.progress = fraction);
  // Packing objects costs most of the time, so it is done only where the result would otherwise grow.
  return rewrite(
    doc,
    { ...cleaningPlan(doc), onProgress },
    { version: doc.version, isPacked: doc.usesObjectStreams },
  );
}

/** Walks exactly as `clean` does, without writing, so the two cannot disagree. */
export async function findMetadata(file: Source, job: Job): Promise<MetadataReport> {
  const doc = await PdfDocument.open(file, job);
  const findings = new Findings(doc, emptyReport());
  const { report } = findings;
  await findings.classifyTrailer();
  if ((await claimedStandard(doc))?.name === "PDF/A") report.notes.add("pdfA");
  await walk(doc, cleaningPlan(doc, findings));
  await doc.store.checkUnreadEntries();
  if (doc.hasUnreadData) report.categories.add("xmp");
  await findings.classifyEarlierRevisions();
  return report;
}

function cleaningPlan(doc: PdfDocument, findings?: Findings): WalkPlan {
  const remover = new KeyRemover(doc, "all", findings?.classifyRemoved.bind(findings));
  return {
    trailer: dictOf({ Root: doc.trailer.get(nameOf("Root")) }),
    // Pictures that differ only in their metadata would merge on a second cleaning, which must change nothing.
    mergesCopies: false,
    editText(text, number) {
      for (const [note, sign] of findings ? SIGNS_OF_NOTES : [])
        if (sign.test(text)) findings?.report.notes.add(note);
      return remover.editText(text, number);
    },
    async editStream(stream, key) {
      if (stream.dict.get(nameOf("Type")) === nameOf("Metadata")) {
        await findings?.classifyRemoved(stream, ["xmp"]);
        return "omit";
      }
      await remover.editStreamDict(stream.dict);
      const options = { keepsProfile: true, report: findings?.report };
      return stripPictures(doc, stream, key, options).catch((error: unknown) => {
        if (!isUnreadablePicture(error)) throw error;
        // It may hide anything, though the PDF around it is whole.
        if (!findings) throw new Refusal("unsupportedStructure", "a picture inside cannot be read");
        findings.report.categories.add("xmp");
        return null;
      });
    },
  };
}

function isUnreadablePicture(error: unknown): boolean {
  return error instanceof Refusal && ["damaged", "cutOff", "unsupportedStructure"].includes(error.reason);
}

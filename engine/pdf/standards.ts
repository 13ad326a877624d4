import { latin1 } from "../bytes/fields";
import { unlessRefused } from "../outcomes";
import type { PdfDocument } from "./read/document";
import { unpack } from "./read/filters";

const STEP_BYTES = 64 * 1024;
const PDF_A_PART = /pdfaid:part\s*(?:=\s*["']|>)\s*(\d)/;

export interface Standard {
  readonly name: "PDF/A" | "PDF/X";
  /** PDF/A-1, PDF/X-1a and PDF/X-3 rest on PDF 1.4. */
  readonly forbidsObjectStreams: boolean;
}

/** The archive or print standard that the document says it meets. */
export async function claimedStandard(doc: PdfDocument): Promise<Standard | null> {
  const stream = await doc.stream(doc.catalog, "Metadata");
  const packet = stream && (await unlessRefused(unpack(doc, stream)));
  for (let at = 0; packet && at < packet.length; at += STEP_BYTES) {
    const claim = PDF_A_PART.exec(latin1(packet, at, at + STEP_BYTES + 64));
    if (claim) return { name: "PDF/A", forbidsObjectStreams: claim[1] === "1" };
    await doc.job.checkpoint();
  }
  const printClaim = await doc.get(await doc.dict(doc.trailer, "Info"), "GTS_PDFXVersion");
  return printClaim ? { name: "PDF/X", forbidsObjectStreams: Number(doc.version) < 1.5 } : null;
}

import { latin1 } from "../bytes/fields";
import { unlessRefused } from "../outcomes";
import type { PdfDocument } from "./read/document";
import { unpack } from "./read/filters";

const STEP_BYTES = 64 * 1024;
const PDF_A_PART = /pdfaid:part\s*(?:=\s*["']|>)\s*(\d)/;
/** Factur-X, which Order-X shares, and the two versions of ZUGFeRD. */
const INVOICE_NAMESPACES = ["urn:factur-x:pdfa:", "urn:zugferd:pdfa:", "urn:ferd:pdfa:"];

export interface Standard {
  readonly name: "PDF/A" | "PDF/X";
  /** PDF/A-1, PDF/X-1a and PDF/X-3 rest on PDF 1.4. */
  readonly forbidsObjectStreams: boolean;
  /** An electronic invoice is a PDF/A file whose XMP names the attachment that holds its data. */
  readonly isInvoice: boolean;
}

/** The archive or print standard that the document says it meets. */
export async function claimedStandard(doc: PdfDocument): Promise<Standard | null> {
  const stream = await doc.stream(doc.catalog, "Metadata");
  const packet = stream && (await unlessRefused(unpack(doc, stream)));
  let part: string | undefined;
  let isInvoice = false;
  for (let at = 0; packet && at < packet.length; at += STEP_BYTES) {
    const text = latin1(packet, at, at + STEP_BYTES + 64);
    if (text.includes("pdfaid:part")) part ??= PDF_A_PART.exec(text)?.[1];
    isInvoice ||= INVOICE_NAMESPACES.some((namespace) => text.includes(namespace));
    await doc.job.checkpoint();
  }
  if (part || isInvoice) return { name: "PDF/A", forbidsObjectStreams: part === "1", isInvoice };
  const printClaim = await doc.get(await doc.dict(doc.trailer, "Info"), "GTS_PDFXVersion");
  return printClaim ? { name: "PDF/X", forbidsObjectStreams: Number(doc.version) < 1.5, isInvoice } : null;
}

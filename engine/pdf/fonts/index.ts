import { PDFNumber } from "pdf-lib";

import { nameOf, type PdfStream, type StreamContent } from "../objects";
import type { PdfDocument } from "../read/document";
import { withFilters } from "../read/filters";
import { cutterOf } from "./cutter";

export { withSubsetNames } from "./subsetNames";

/**
 * An embedded TrueType or CFF font, deflated, without the glyphs that nothing draws and the tables that no viewer reads.
 * Null to leave it as it is. The work is done once, however often the document is written.
 */
export async function cutFont(doc: PdfDocument, stream: PdfStream): Promise<StreamContent | null> {
  const cut = await cutterOf(doc).cutOnce(stream);
  if (!cut) return null;
  const dict = withFilters(stream.dict, [{ name: "FlateDecode", parms: undefined }]);
  for (const key of ["Length1", "Length2", "Length3"]) dict.delete(nameOf(key));
  // Only TrueType, which has no subtype, states its length (ISO 32000-1, 9.9).
  if (!dict.has(nameOf("Subtype"))) dict.set(nameOf("Length1"), PDFNumber.of(cut.plainBytes));
  return { dict, data: cut.deflated };
}

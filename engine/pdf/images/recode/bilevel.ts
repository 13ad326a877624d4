import type { PdfImage } from "../image";
import { readStoredRows } from "../samples";
import { FaxEncoder } from "./faxEncoder";
import { type Recoded, writeRecoded } from "./recoded";

/** The same bits as CCITT Group 4, so that colour space, /Decode and masking all keep their meaning. */
export async function recodeBilevel(image: PdfImage): Promise<Recoded> {
  const { width, height } = image;
  return writeRecoded(image, null, async (sink) => {
    const encoder = new FaxEncoder(width);
    await readStoredRows(image, (row) => sink.write(encoder.encodeRow(row)));
    await sink.write(encoder.finish());
    return { Filter: "CCITTFaxDecode", DecodeParms: { K: -1, Columns: width, Rows: height } };
  });
}

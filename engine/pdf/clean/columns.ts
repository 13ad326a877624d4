import { PDFDict } from "pdf-lib";

import type { Category } from "../../format";
import { LOCATION_NAME } from "../../metadata/xmp";
import type { PdfValue } from "../objects";
import type { PdfDocument } from "../read/document";
import { isText } from "./recognise";

const LONGEST_READ_CHARS = 8192;
const COORDINATE = /gps|itude/i;
const PERSON =
  /(?:^|:)(?:from|to|cc|bcc|sender|author|owner|creator|(?:created|modified) ?by|von|an|de|da|para)$/i;
const DATE = /(?:^|:)(?:date|sent|received|created|modified|(?:creation|mod) ?date)$/i;
const MAIL_ADDRESS = /[\w.-]@[\w-]+\.\w/;
const DATE_VALUE = /^D:\d{4}/;

/**
 * What one of a portfolio's columns gives away (ISO 32000-1, 12.3.5), as those of saved mail do. Undefined for any
 * other: the author chose it and readers see it, so "State: Paid" is no place.
 */
export async function categoryOfCell(
  doc: PdfDocument,
  key: string,
  cell: PdfValue,
): Promise<Category | undefined> {
  const schema = await doc.dict(await doc.dict(doc.catalog, "Collection"), "Schema");
  const column = await doc.dict(schema, key);
  const headings = [key, textOf(await doc.get(column, "N"))];
  if (headings.some((heading) => COORDINATE.test(heading) && LOCATION_NAME.test(heading))) return "location";
  const text = textOf(cell instanceof PDFDict ? await doc.get(cell, "D") : cell);
  if (headings.some((heading) => PERSON.test(heading)) || MAIL_ADDRESS.test(text)) return "author";
  return headings.some((heading) => DATE.test(heading)) || DATE_VALUE.test(text) ? "dates" : undefined;
}

function textOf(value: PdfValue | undefined): string {
  return isText(value) && value.asString().length < LONGEST_READ_CHARS ? value.decodeText() : "";
}

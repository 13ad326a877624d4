import { PDFArray, PDFDict, type PDFObject } from "pdf-lib";

import { nameOf } from "../../objects";

/** A value as Latin-1 text, with less white space than pdf-lib writes. */
export function formatValue(value: PDFObject): string {
  if (value instanceof PDFArray) return `[${value.asArray().map(formatValue).join(" ")}]`;
  if (!(value instanceof PDFDict)) return value.toString();
  let text = "<<";
  for (const [key, entry] of value.entries()) {
    const written = formatValue(entry);
    text += "/([<".includes(written[0]) ? key.asString() + written : `${key.asString()} ${written}`;
  }
  return `${text}>>`;
}

/** Without /Length, which follows from the data. */
export function formatStreamDict(dict: PDFDict): string {
  const copy = dict.clone();
  copy.delete(nameOf("Length"));
  return formatValue(copy);
}

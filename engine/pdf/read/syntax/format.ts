import { PDFArray, PDFDict, type PDFName, type PDFObject } from "pdf-lib";

import { nameOf } from "../../objects";

/** A value as Latin-1 text, with less white space than pdf-lib writes. */
export function formatValue(value: PDFObject): string {
  if (value instanceof PDFDict) return formatDict(value);
  return value instanceof PDFArray ? `[${value.asArray().map(formatValue).join(" ")}]` : value.toString();
}

/** Without /Length, which follows from the data. */
export function formatStreamDict(dict: PDFDict): string {
  return formatDict(dict, nameOf("Length"));
}

function formatDict(dict: PDFDict, omitted?: PDFName): string {
  let text = "<<";
  dict.asMap().forEach((entry, key) => {
    if (key === omitted) return;
    const written = formatValue(entry);
    text += "/([<".includes(written[0]) ? key.asString() + written : `${key.asString()} ${written}`;
  });
  return `${text}>>`;
}

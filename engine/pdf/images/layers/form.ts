import type { PDFRef } from "pdf-lib";

import { latin1Bytes } from "../../../bytes/fields";
import { memorySource, subSource } from "../../../bytes/sources";
import type { Source } from "../../../ports";
import { dictOf, nameOf, type StreamContent } from "../../objects";
import type { PdfImage } from "../image";
import type { ImageEntries } from "../recode/recoded";

interface Part {
  readonly entries: ImageEntries;
  readonly bytes: number;
}

/** About what the form and the dictionaries of its parts add to a file. */
export const FORM_BYTES = 700;
const CONTENT = latin1Bytes("/Paper Do /Ink Do");

type Parts = Record<"paper" | "ink" | "mask", Part>;

/** Made here, since a closure keeps its scope alive, and the scope that codes a page holds all of its bytes. */
export function formMakerOf(image: PdfImage, parts: Parts): (data: Source) => StreamContent {
  return (data) => layeredForm(image, parts, data);
}

/**
 * A form that draws the paper, and then the ink through the mask. It fills the unit square as an image does, so it
 * takes the image's place and the page's content stays as it is. `data` holds the three parts in that order.
 */
function layeredForm({ doc, stream }: PdfImage, { paper, ink, mask }: Parts, data: Source): StreamContent {
  const own = (key: string): ImageEntries[string] => stream.dict.get(nameOf(key));
  const add = ({ entries, bytes }: Part, start: number, more: ImageEntries): PDFRef =>
    doc.add({ dict: dictOf({ Subtype: "Image", ...entries, ...more }), data: subSource(data, start, bytes) });
  const DecodeParms = { K: -1, Columns: mask.entries.Width, Rows: mask.entries.Height };
  const Mask = add(mask, paper.bytes + ink.bytes, { ImageMask: true, Filter: "CCITTFaxDecode", DecodeParms });
  const XObject = {
    Paper: add(paper, 0, { Intent: own("Intent") }),
    Ink: add(ink, paper.bytes, { Intent: own("Intent"), Mask }),
  };
  const form = { Type: "XObject", Subtype: "Form", BBox: [0, 0, 1, 1], Resources: { XObject } };
  return {
    dict: dictOf({ ...form, OC: own("OC"), StructParent: own("StructParent") }),
    data: memorySource(CONTENT),
  };
}

import { PDFBool, PDFDict, PDFName } from "pdf-lib";

import { nameOf, PdfStream, textOfName } from "../objects";
import type { PdfDocument } from "../read/document";

/** What stands between an image's samples and the page, as bits. */
export const Effect = {
  /** A small change in a sample may make a large one on the page. Nothing is trusted to switch it off. */
  transfer: 1,
  alpha: 2,
  blend: 4,
  softMask: 8,
  overprint: 16,
  /** It is drawn as part of a soft mask. */
  masking: 32,
  /** It is drawn by a pattern, a glyph, an annotation or content that could not be read. */
  indirect: 64,
} as const;

/** What a graphics state dictionary does to the effects in force. */
export interface EffectChange {
  readonly sets: number;
  readonly clears: number;
}

/** These subtract, divide or take the hue of near greys, so they bring out what lossy coding hides. */
const MAGNIFYING_BLENDS = ["Difference", "Exclusion", "ColorDodge", "ColorBurn", "Hue", "Saturation"];
const NORMAL_BLENDS = ["Normal", "Compatible"];
const NO_TRANSFER = [nameOf("Identity"), nameOf("Default")];

export async function effectChangeOf(doc: PdfDocument, state: PDFDict): Promise<EffectChange> {
  let [sets, clears] = [0, 0];
  const turn = (effect: number, isOn: boolean): void => {
    if (isOn) sets |= effect;
    else clears |= effect;
  };
  const alpha = await doc.get(state, "ca");
  if (alpha) turn(Effect.alpha, (await doc.number(state, "ca")) !== 1);
  const overprint = (await doc.get(state, "op")) ?? (await doc.get(state, "OP"));
  if (overprint) turn(Effect.overprint, overprint !== PDFBool.False);
  const softMask = await doc.get(state, "SMask");
  if (softMask) turn(Effect.softMask, !(softMask instanceof PDFName));
  for (const item of await doc.list(state, "BM")) {
    const mode = textOfName(await doc.resolve(item)) ?? "";
    turn(Effect.blend, !NORMAL_BLENDS.includes(mode));
    if (MAGNIFYING_BLENDS.includes(mode)) sets |= Effect.transfer;
  }
  for (const key of ["TR", "TR2"]) if (await isTransfer(doc, state, key)) sets |= Effect.transfer;
  if (await hasHalftoneTransfer(doc, state)) sets |= Effect.transfer;
  return { sets, clears };
}

/** Whether the entry is a function, or a list with one. */
export async function isTransfer(
  doc: PdfDocument,
  owner: PDFDict | undefined,
  key: string,
): Promise<boolean> {
  for (const item of await doc.list(owner, key)) {
    const value = await doc.resolve(item);
    if (!NO_TRANSFER.some((name) => name === value)) return true;
  }
  return false;
}

/** A halftone may have a transfer function, or hold a halftone for each ink (ISO 32000-1, 10.5.5). */
async function hasHalftoneTransfer(doc: PdfDocument, state: PDFDict): Promise<boolean> {
  const halftone = dictIn(await doc.get(state, "HT"));
  for (const item of halftone ? [halftone, ...halftone.values()] : []) {
    if (await isTransfer(doc, dictIn(await doc.resolve(item)), "TransferFunction")) return true;
  }
  return false;
}

function dictIn(value: unknown): PDFDict | undefined {
  return value instanceof PdfStream ? value.dict : value instanceof PDFDict ? value : undefined;
}

import { PDFDocument, PDFName, PDFRawStream } from "pdf-lib";

import { buildPdf, bytesOf, stream } from "../pdf";
import { editBytes, editInflated } from "./edits";
import { mutateJpeg } from "./pictures";

const TOKEN = /\d+ 0 R|\/[^\s/<>[\]()]+|[-\d.]+|<<|>>|[[\]()]|[A-Za-z]+/g;
const NUMBERS =
  "0 -1 1 2 3 4 8 16 0.5 -0.001 255 16385 65536 2147483648 99999999999999999999 1e9 --1 .".split(" ");
const NAMES = (
  "FlateDecode LZWDecode ASCII85Decode ASCIIHexDecode RunLengthDecode DCTDecode JPXDecode CCITTFaxDecode Crypt " +
  "DeviceGray DeviceRGB DeviceCMYK Indexed ICCBased Pattern Image Form Pages Page Metadata ObjStm XRef Filter Length " +
  "DecodeParms Predictor Decode Mask SMask Matte ImageMask Kids Parent Resources Contents UserUnit A#2fb # " +
  "Type Subtype Annot Widget Font Names EF EmbeddedFile Measure VP CropBox Title URI N"
).split(" ");
const OTHERS = [
  "",
  "null",
  "true",
  "[]",
  "<< >>",
  "()",
  "(\\",
  "<0>",
  "%",
  "endobj",
  "stream",
  "[".repeat(3000),
];

/** A sample's objects as `buildPdf` takes them. */
export async function objectsOf(file) {
  const { context } = await PDFDocument.load(new Uint8Array(file), { updateMetadata: false });
  const objects = {};
  for (const [{ objectNumber }, object] of context.enumerateIndirectObjects()) {
    const isStream = object instanceof PDFRawStream;
    if (isStream) object.dict.delete(PDFName.of("Length"));
    objects[objectNumber] = isStream ? stream(`${object.dict}`.slice(2, -2), object.contents) : `${object}`;
  }
  const { Info, ID } = context.trailerInfo;
  return { objects, trailer: `${Info ? `/Info ${Info}` : ""} ${ID ? `/ID ${ID}` : ""}` };
}

/** Mostly swaps a token for another of its kind, which keeps the syntax whole and makes loops and false counts. */
function editText(text, dice, numbers) {
  const tokens = [...text.matchAll(TOKEN)];
  if (tokens.length === 0) return text;
  const { 0: token, index } = dice.pick(tokens);
  const reference = () => `${dice.pick(numbers)} 0 R`;
  const name = () => `/${dice.pick(NAMES)}`;
  const number = () => (dice.oneIn(3) ? `${Number(token) + dice.pick([-1, 1])}` : dice.pick(NUMBERS));
  const ofItsKind = token.endsWith(" R") ? reference : token.startsWith("/") ? name : number;
  const anything = () =>
    dice.run(
      reference,
      () => dice.pick(OTHERS),
      () => dice.pick(tokens)[0],
      () => `[${token} ${token}]`,
      () => `${token} ${name()} ${dice.run(reference, name, number)}`,
    );
  return text.slice(0, index) + (dice.oneIn(3) ? anything() : ofItsKind()) + text.slice(index + token.length);
}

function editObject(object, dice, numbers) {
  if (typeof object === "string") return editText(object, dice, numbers);
  if (dice.oneIn(2)) return stream(editText(object.entries, dice, numbers), object.data);
  const editData = (data) => {
    if (data[0] === 0xff && data[1] === 0xd8) return mutateJpeg(data, dice);
    const isText = !object.entries.includes("/Image") && !dice.oneIn(4);
    return isText ? bytesOf(editText(data.toString("latin1"), dice, numbers)) : editBytes(data, dice);
  };
  return stream(
    object.entries,
    (!dice.oneIn(5) && editInflated(object.data, editData)) || editData(object.data),
  );
}

/** Edits a few objects, and writes them with a true cross-reference table of any kind. */
export function mutatePdf({ objects: original, trailer }, dice) {
  const objects = { ...original };
  const numbers = Object.keys(objects);
  for (let count = 1 + dice.below(4); count > 0; count--) {
    const number = dice.pick(numbers);
    objects[number] = dice.oneIn(20)
      ? original[dice.pick(numbers)]
      : editObject(objects[number], dice, numbers);
  }
  const file = buildPdf(objects, { trailer, xref: dice.pick(["table", "stream", "hybrid"]) });
  if (!dice.oneIn(8)) return file;
  // No offset points past the start of the table, so text there can change its length.
  const tableAt = Number(/(\d+)\s+%%EOF\s*$/.exec(file.toString("latin1"))[1]);
  const table = editText(file.toString("latin1", tableAt), dice, [...numbers, tableAt]);
  return Buffer.concat([file.subarray(0, tableAt), bytesOf(table)]);
}

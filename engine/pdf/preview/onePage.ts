import { PDFDict, type PDFObject, type PDFRef } from "pdf-lib";

import { CompressCleaner } from "../clean/forCompress";
import { Leftovers } from "../clean/leftovers";
import { dictOf, nameOf } from "../objects";
import type { PdfDocument } from "../read/document";
import { pageAt } from "../read/pages";
import { Draft } from "../unparsed/draft";
import { plainName } from "../unparsed/entries";
import { after, type Later } from "../unparsed/later";
import { rewrite, type StreamHook, type WalkPlan } from "../write/walk";

/** What would bring the rest of the document along. */
const TYPES_OF_WHOLE = ["/Pages", "/Catalog"];
const PAGE_KEYS = ["Resources", "MediaBox", "CropBox", "Rotate", "UserUnit", "Contents", "Group"];
/** What leads from an annotation to other pages, fields and annotations. */
const LINKING_KEYS = [
  "P",
  "Parent",
  "Kids",
  "Dest",
  "A",
  "AA",
  "PA",
  "Popup",
  "IRT",
  "Data",
  "FS",
  "Sound",
  "Movie",
];
/** What a widget may inherit and needs for drawing (ISO 32000-1, 12.7.3). */
const FIELD_KEYS = ["FT", "Ff", "V", "DA", "Q", "Opt", "MaxLen"];
const MAX_FIELD_LEVELS = 32;

/** Writes the page with this index, counted from 0, as a document of its own. */
export async function writePage(doc: PdfDocument, index: number, hook?: StreamHook): Promise<string> {
  const { root, page } = await addOnePage(doc, index);
  // Pages often share one list of resources, which would bring every other page's pictures along.
  const cleaner = new CompressCleaner(doc, await Leftovers.find(doc, [page], root));
  const draft = new Draft(doc);
  const isOfWhole = (text: string, number: number): Later<boolean> =>
    !doc.isAdded(number) &&
    after(draft.dict(text), ({ entries }) => TYPES_OF_WHOLE.includes(plainName(entries.get("Type"))));
  const plan: WalkPlan = {
    trailer: dictOf({ Root: root }),
    mergesCopies: true,
    editText: (text, number) =>
      after(isOfWhole(text, number), (isLeftOut) =>
        isLeftOut
          ? "null"
          : after(cleaner.withoutLeftovers(text, number), (left) => cleaner.editText(left, number)),
      ),
    async editStream(stream, key) {
      await cleaner.editStreamDict(stream);
      return hook ? hook(stream, key) : null;
    },
  };
  return rewrite(doc, plan, { version: doc.version, isPacked: false });
}

/** Adds a catalog that holds only what draws one page. */
async function addOnePage(doc: PdfDocument, index: number): Promise<{ root: PDFRef; page: PDFRef }> {
  const { dict } = await pageAt(doc, index);
  const annotations: PDFObject[] = [];
  for (const object of await doc.list(dict, "Annots")) {
    const annotation = await doc.resolve(object);
    if (annotation instanceof PDFDict) annotations.push(doc.add(await standingAlone(doc, annotation)));
  }

  const tree = dictOf({ Type: "Pages", Count: 1 });
  const treeRef = doc.add(tree);
  const page = doc.add(
    dictOf({ ...pick(dict, PAGE_KEYS), Type: "Page", Parent: treeRef, Annots: annotations }),
  );
  tree.set(nameOf("Kids"), tree.context.obj([page]));
  const form = await doc.dict(doc.catalog, "AcroForm");
  const catalog = dictOf({
    ...pick(doc.catalog, ["OCProperties", "OutputIntents"]),
    Type: "Catalog",
    Pages: treeRef,
    AcroForm: form && { ...pick(form, ["DA", "DR", "Q", "NeedAppearances"]), Fields: [] },
  });
  return { root: doc.add(catalog), page };
}

async function standingAlone(doc: PdfDocument, annotation: PDFDict): Promise<PDFDict> {
  let field: PDFDict | undefined = annotation;
  for (let level = 0; level < MAX_FIELD_LEVELS && (field = await doc.dict(field, "Parent")); level++) {
    for (const [key, value] of Object.entries(pick(field, FIELD_KEYS))) {
      if (value && !annotation.has(nameOf(key))) annotation.set(nameOf(key), value);
    }
  }
  // A signature's value leads back to the catalog.
  const isSignatureField = (await doc.name(annotation, "FT")) === "Sig";
  for (const key of isSignatureField ? [...LINKING_KEYS, "V"] : LINKING_KEYS) annotation.delete(nameOf(key));
  return annotation;
}

function pick(dict: PDFDict, keys: readonly string[]): Record<string, PDFObject | undefined> {
  return Object.fromEntries(keys.map((key) => [key, dict.get(nameOf(key))]));
}

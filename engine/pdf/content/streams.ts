import { PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { forEachPage } from "../read/pages";
import { Reach } from "./reach";
import { type DrawnContent, resourcesOf } from "./resources";

/** Each page's content, and that of the forms, patterns and masks that it lists. Reads none of it. */
export function forEachListedContent(
  doc: PdfDocument,
  visit: (streams: DrawnContent["streams"]) => Promise<void>,
): Promise<void> {
  const reach = new Reach(doc, async ({ drawing }, category) => {
    if (drawing && category !== "Font") await visit(drawing.streams);
    return false;
  });
  return forEachPage(doc, async ({ dict }) => {
    await visit(await doc.list(dict, "Contents"));
    await reach.mayPass({ ...(await resourcesOf(doc).scopeOf(dict)), Font: undefined });
  });
}

/** What reading it all would cost. */
export async function storedContentBytes(doc: PdfDocument): Promise<number> {
  const sizes = new Map<unknown, number>();
  await forEachListedContent(doc, async (streams) => {
    for (const item of streams) {
      const stream = sizes.has(item) || (await doc.resolve(item));
      if (stream instanceof PdfStream) sizes.set(item, stream.data.size);
    }
  });
  return [...sizes.values()].reduce((sum, size) => sum + size, 0);
}

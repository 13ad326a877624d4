import { hasInlineImage } from "@/engine/pdf/content/inlineImages";
import { pagePdf, stream } from "@/tests/support/pdf";

import { withDocument } from "../support";

const form = (content, entries = "") => stream(`/Subtype /Form /BBox [0 0 1 1] ${entries}`, content);

const INLINE = "BI /W 1 /H 1 ID x EI";

test.each([
  ["on its last page", { content: INLINE }, true],
  ["in a form", { resources: "/XObject << /F 5 0 R >>" }, true],
  ["only in a string", { content: `(${INLINE}) Tj` }, false],
  ["only in a glyph", { resources: "/Font << /T << /CharProcs << /a 5 0 R >> >> >>" }, false],
])("a file with an inline image %s has one: %s", async (_, page, expected) => {
  const pdf = pagePdf([{}, page], { objects: { 5: form(INLINE) } });
  expect(await withDocument(pdf, hasInlineImage)).toBe(expected);
});

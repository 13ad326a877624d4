import { glyphsIn } from "@/tests/support/fonts";
import { renderPage } from "@/tests/support/pdf";

import { rewritten } from "../support";

/** The file as the writer leaves it, which must draw as it did. */
export async function cut(pdf) {
  const output = await rewritten(pdf);
  expect((await renderPage(output)).data.equals((await renderPage(pdf)).data)).toBe(true);
  return output;
}

export const keptGlyphs = async (pdf, ids = undefined) => glyphsIn(await cut(pdf), ids);

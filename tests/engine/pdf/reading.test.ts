import { compress } from "@/tests/support/engine";
import { readPdf, renderPage, textPdf } from "@/tests/support/pdf";
test.each(["table", "stream", "hybrid"])("%s", async (xref) => {
  const pdf = textPdf(3, { xref });
  const r = await compress(pdf);
  expect((await readPdf(r.output)).texts).toEqual(["Page 1", "Page 2", "Page 3"]);
  expect((await renderPage(pdf, 1)).data.some((b) => b < 100)).toBe(true);
});

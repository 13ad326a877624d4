import type { Format } from "../format";
import { clean, findMetadata } from "./clean";
import { PdfDocument } from "./document";
import { inspect } from "./inspect";
import { writeCompressed } from "./write";

export const pdf: Format = {
  inspect,
  findMetadata,
  compress: async (file, _settings, job) => ({
    path: await writeCompressed(await PdfDocument.open(file, job), async () => null),
  }),
  clean,
};

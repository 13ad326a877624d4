import type { Format } from "../format";
import { Refusal } from "../outcomes";
import { PdfDocument } from "./document";
import { inspect } from "./inspect";
import { writeCompressed } from "./write";

const refuse = (): Promise<never> => Promise.reject(new Refusal("unsupportedStructure"));

export const pdf: Format = {
  inspect,
  findMetadata: refuse,
  compress: async (file, _settings, job) => ({
    path: await writeCompressed(await PdfDocument.open(file, job), async () => null),
  }),
  clean: refuse,
};

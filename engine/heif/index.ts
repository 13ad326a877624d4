import type { Format } from "../format";
import { clean } from "./clean";
import { compress } from "./compress";
import { shownSize } from "./geometry";
import { parseHeif } from "./parse";
import { findPictures } from "./pictures";
import { planClean } from "./plan";

export const heif: Format = {
  inspect: async (file, job) => shownSize((await parseHeif(file, job)).primary),
  async findMetadata(file, job) {
    const parsed = await parseHeif(file, job);
    return (await planClean(file, parsed, await findPictures(parsed, job), job)).report;
  },
  compress,
  clean,
};

import type { Format } from "../format";
import { isSideways } from "../metadata/drawing";
import { leadingChunk, readPng } from "./chunks";
import { compress } from "./compress";
import { checkIntact, copyChunks } from "./copy";
import { findMetadata } from "./findings";
import { keptChunks, orientationIn } from "./kept";

export const png: Format = {
  async inspect(file, job) {
    const picture = await readPng(file, job);
    const { width, height } = picture.header;
    const orientation = await orientationIn(picture, leadingChunk(picture, "eXIf"));
    return isSideways(orientation)
      ? { widthPx: height, heightPx: width }
      : { widthPx: width, heightPx: height };
  },

  findMetadata: async (file, job) => findMetadata(await readPng(file, job), job),

  compress: async (file, { profile }, job) => compress(await readPng(file, job), profile, job),

  async clean(file, job) {
    const picture = await readPng(file, job);
    const kept = await keptChunks(picture, job);
    await checkIntact(picture, kept, job);
    return copyChunks(picture, kept, job);
  },
};

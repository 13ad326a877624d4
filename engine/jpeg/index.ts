import { emptyReport, type Format } from "../format";
import { isSideways } from "../metadata/drawing";
import { Refusal } from "../outcomes";
import { planClean, writeStripped } from "./clean";
import { compressJpeg } from "./compress";
import { classifyPlan } from "./findings";
import { readHeader, readWholePicture } from "./header";

export const jpeg: Format = {
  async inspect(file, job) {
    const { width, height, drawing } = await readHeader(file, job);
    if (height === 0) throw new Refusal("unsupportedStructure", "the height follows the first scan");
    return isSideways(drawing.orientation)
      ? { widthPx: height, heightPx: width }
      : { widthPx: width, heightPx: height };
  },

  async findMetadata(file, job) {
    const picture = await readWholePicture(file, job);
    const { profile, drawing } = picture.header;
    const plan = await planClean(picture, job);
    const report = emptyReport();
    await classifyPlan(plan, report, job);
    if (profile || drawing.isAdobeRgb) report.notes.add("profileStays");
    if (drawing.orientation !== 1) report.notes.add("orientationStays");
    if (plan.gainMap) report.notes.add("gainMapStays");
    return report;
  },

  compress: (file, { profile }, job) => compressJpeg(file, profile, job),

  async clean(file, job) {
    const { main, gainMap } = await planClean(await readWholePicture(file, job), job);
    return job.write("jpg", async (sink) => {
      await writeStripped(sink, main);
      if (gainMap) await writeStripped(sink, gainMap);
    });
  },
};

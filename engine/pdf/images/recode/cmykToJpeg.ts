import { rowSink } from "../../../bytes/rows";
import { concat } from "../../../bytes/sinks";
import { copyInto } from "../../../bytes/sources";
import type { Job } from "../../../job";
import { type InkGroup, joinThroughCodec } from "../../../jpeg/cmyk";
import { encodePlanes } from "../../../jpeg/coefficients/write";
import { applicationBytes, END_BYTES, START_BYTES } from "../../../jpeg/markers";
import { writeStoredPng } from "../../../png/write";
import { doubt } from "../../doubt";
import type { PdfImage } from "../image";
import type { Samples } from "../samples";
import { pngFor } from "./codecInput";
import { type Recoded, writeRecoded } from "./recoded";
import { codecRequestFor, EFFORT, jpegEntries } from "./toJpeg";

const INKS = 4;
/** Version 100, no flags, and the transform that means YCCK (Adobe technical note 5116, section 18). */
const YCCK_PAYLOAD = Uint8Array.of(0, 100, 0, 0, 0, 0, 2);

/**
 * CMYK samples as a YCCK JPEG, with no colour conversion. The codec knows no inks, so it is shown the complements
 * of the first three as red, green and blue, and black as a grey picture of its own.
 */
export async function cmykToJpeg(image: PdfImage, samples: Samples, quality: number): Promise<Recoded> {
  const { job } = image.doc;
  const groups = [
    await writeGroup(samples, 3, takeColours, job),
    await writeGroup(samples, 1, takeBlack, job),
  ];
  const planes = await joinThroughCodec(groups, codecRequestFor(samples, quality), job);
  if (!planes) throw doubt("the inks cannot be joined");
  return writeRecoded(image, samples.dpi, async (sink) => {
    const coding = await encodePlanes(planes, EFFORT, job);
    await sink.write(concat([START_BYTES, applicationBytes("adobe", YCCK_PAYLOAD), ...coding, END_BYTES]));
    return jpegEntries(image, planes[0], samples);
  });
}

async function writeGroup(
  samples: Samples,
  channelCount: number,
  take: (inks: Uint8Array, taken: Uint8Array) => Uint8Array,
  job: Job,
): Promise<InkGroup> {
  const taken = new Uint8Array(samples.width * channelCount);
  const path = await writeStoredPng(pngFor(samples, channelCount), job, (rows) => {
    const inkRows = rowSink(samples.width * INKS, job, (inks) => rows.write(take(inks, taken)));
    return copyInto(inkRows, samples.data);
  });
  return { path, channelCount };
}

function takeColours(inks: Uint8Array, taken: Uint8Array): Uint8Array {
  for (let at = 0, out = 0, end = inks.length; at < end; at++) {
    taken[out++] = ~inks[at++];
    taken[out++] = ~inks[at++];
    taken[out++] = ~inks[at++];
  }
  return taken;
}

function takeBlack(inks: Uint8Array, taken: Uint8Array): Uint8Array {
  for (let x = 0, end = taken.length; x < end; x++) taken[x] = inks[4 * x + 3];
  return taken;
}

import type { Job } from "../job";
import { isSrgb } from "../metadata/icc";
import type { Sink } from "../ports";
import { writeStripped } from "./clean";
import { blocksIn, blocksPerMcu, MAX_MCU_BLOCKS, type Plane } from "./coefficients/plane";
import { readPlanes } from "./coefficients/read";
import { encodePlanes } from "./coefficients/write";
import { type CodecRequest, runCodec } from "./convert";
import { stripEmbedded } from "./embedded";
import type { Picture } from "./header";

/**
 * Shrinks a CMYK or YCCK picture with no colour conversion: its channels pass through the codec as grey pictures
 * (a YCCK's first three as one colour picture) and are joined again. Null where that cannot be done.
 */
export async function shrinkInks(picture: Picture, box: CodecRequest, job: Job): Promise<Plane[] | null> {
  const groups = await splitToFiles(picture, job);
  const planes = groups && (await joinThroughCodec(groups, box, job));
  return planes && planes.map((plane, index) => ({ ...plane, id: picture.header.components[index].id }));
}

/** Writes the result of `shrinkInks` as a PDF needs it and gives it, or else writes nothing. */
export async function shrinkCmyk(
  sink: Sink,
  picture: Picture,
  box: CodecRequest,
  job: Job,
): Promise<Plane[] | null> {
  const planes = await shrinkInks(picture, box, job);
  if (!planes) return null;
  await writeStripped(sink, {
    ...(await stripEmbedded(picture)),
    coding: await encodePlanes(planes, "smallest", job),
  });
  return planes;
}

/** A scratch picture that carries one channel as grey, or three as colour. */
export interface InkGroup {
  readonly path: string;
  readonly channelCount: number;
  /** Its sampling factors, where the inks are not all equally fine. */
  readonly sampling?: Pick<Plane, "across" | "down">;
}

/** Takes each file through the codec, discards it, and gives all their channels as one picture's, numbered from 1. */
export async function joinThroughCodec(
  groups: readonly InkGroup[],
  box: CodecRequest,
  job: Job,
): Promise<Plane[] | null> {
  const joined: Plane[] = [];
  try {
    for (const group of groups) {
      const planes = await (joined.length === 0
        ? firstThroughCodec(group, box, job)
        : furtherThroughCodec(group, groups[0], joined[0], box, job));
      if (!planes) return null;
      joined.push(...planes);
    }
  } finally {
    for (const { path } of groups) await job.discard(path);
  }
  return blocksPerMcu(joined) > MAX_MCU_BLOCKS ? null : numbered(joined);
}

const FULL = { across: 1, down: 1 };

/** A colour picture is sampled as the codec likes, and a lone ink as it was. */
async function firstThroughCodec(group: InkGroup, box: CodecRequest, job: Job): Promise<Plane[] | null> {
  const planes = await throughCodec(group, box, job);
  return planes && group.channelCount === 1 ? [{ ...planes[0], ...(group.sampling ?? FULL) }] : planes;
}

/** An ink stays as much coarser than the first as it was, as Ghostscript and Distiller write magenta and yellow. */
async function furtherThroughCodec(
  group: InkGroup,
  firstGroup: InkGroup,
  first: Plane,
  box: CodecRequest,
  job: Job,
): Promise<Plane[] | null> {
  const [own, finest] = [group.sampling ?? FULL, firstGroup.sampling ?? FULL];
  const [shareAcross, shareDown] = [own.across / finest.across, own.down / finest.down];
  const [across, down] = [first.across * shareAcross, first.down * shareDown];
  const [width, height] = [Math.ceil(first.width * shareAcross), Math.ceil(first.height * shareDown)];
  if (!Number.isInteger(across) || !Number.isInteger(down)) return null;
  const ownBox = shareAcross * shareDown === 1 ? box : { ...box, maxWidth: width, maxHeight: height };
  const [plane] = (await throughCodec(group, ownBox, job)) ?? [];
  // A codec may round a side down by a pixel, for which the last block's padding stands in.
  const fits = (got: number, wanted: number): boolean =>
    wanted - got <= 1 && blocksIn(got) === blocksIn(wanted);
  return plane && fits(plane.width, width) && fits(plane.height, height)
    ? [{ ...plane, across, down, width, height }]
    : null;
}

/** With no JFIF segment, the numbers 1, 2 and 3 are what marks channels as YCbCr. */
function numbered(planes: readonly Plane[]): Plane[] {
  return planes.map((plane, index) => ({ ...plane, id: index + 1 }));
}

/** All files are written first, so that the large original's coefficients are not held while the codec runs. */
async function splitToFiles(picture: Picture, job: Job): Promise<InkGroup[] | null> {
  const { colourModel, components } = picture.header;
  const planes = components.length === 4 ? await readPlanes(picture, job) : null;
  if (!planes) return null;
  const groups: InkGroup[] = [];
  for (const group of colourModel === "ycck"
    ? [planes.slice(0, 3), [planes[3]]]
    : planes.map((each) => [each])) {
    const coding = await encodePlanes(numbered(group), "quick", job);
    const path = await job.write("jpg", (file) => writeStripped(file, { picture, kept: [], coding }));
    groups.push({
      path,
      channelCount: group.length,
      sampling: { across: group[0].across, down: group[0].down },
    });
  }
  return groups;
}

async function throughCodec(
  { path, channelCount }: InkGroup,
  box: CodecRequest,
  job: Job,
): Promise<Plane[] | null> {
  const result = await runCodec({ ...box, input: path }, job);
  const { colourModel, profile } = result.header;
  // A codec that converts to its own profile leaves greys as they are, but not colours.
  const keptSamples =
    channelCount === 1 ? colourModel !== "rgb" : colourModel === "ycc" && (!profile || isSrgb(profile));
  const planes = keptSamples ? await readPlanes(result, job) : null;
  await job.discard(result.path);
  return planes && planes.slice(0, channelCount);
}

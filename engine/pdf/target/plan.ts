import { FLOOR } from "../../profiles";
import { LOWEST_LEVEL } from "./ladder";
import { chooseLevel, type SizeAtLevel } from "./search";

/** Tells what a file's images take at a level. */
export interface Scales {
  /** The rest of the file. */
  readonly otherBytes: number;
  /** An estimate may be too low by about this share. */
  readonly margin: number;
  /** From a few images. */
  estimate(level: number): Promise<number>;
  /** From all of them. Once they are sure to pass `maxBytes`, the rest may be estimated. */
  measure(level: number, maxBytes: number): Promise<number>;
  /** At the lowest level, with every page plain that is smaller so. */
  measureSmallest(): Promise<number>;
}

export interface Plan {
  readonly level: number;
  /** Whole pages give up their sharp print until the images take no more than this. */
  readonly maxBytes: number;
  /** A level that was too large for all the images. As many as fit may still have it. */
  readonly raisedTo?: number;
  /** Whether nothing smaller is left to try. */
  readonly isFinal: boolean;
}

/** A result that takes less of its room has thrown quality away, and a higher level is tried. */
const MIN_USED_SHARE = { usual: 0.75, withCoarserPrint: 0.85 };
const AIMED_SHARE = 0.9;
/** How far an estimate may be too low once another level has been measured. */
const CORRECTED_MARGIN = 0.06;
/** The sum of a file's parts is this close to the file. */
const SUM_ERROR = 0.004;
/** A target that is missed anyway is no reason to blur a page, so a result may then be this much above the smallest. */
const MISSED_ALLOWANCE = 1.1;

/** For a file that its profile's level leaves too large: at most two lower levels, and failing those the floor. */
export async function planBelow(scales: Scales, profileLevel: number, targetBytes: number): Promise<Plan> {
  const maxBytes = roomFor(scales, targetBytes);
  const tried = async ({ level }: SizeAtLevel): Promise<SizeAtLevel> => ({
    level,
    bytes: await scales.measure(level, level === LOWEST_LEVEL ? Infinity : maxBytes),
  });
  const planAt = ({ level }: SizeAtLevel): Plan => ({ level, maxBytes, isFinal: false });

  const search = { maxBytes: maxBytes / (1 + scales.margin), minShare: AIMED_SHARE, tooLarge: profileLevel };
  const first = await tried(await chooseLevel((level) => scales.estimate(level), search));
  const fits = first.bytes <= maxBytes;
  const minUsedShare = MIN_USED_SHARE[first.level < FLOOR.pdfImageDpi ? "withCoarserPrint" : "usual"];
  if (fits && first.bytes >= maxBytes * minUsedShare) return planAt(first);

  const second = await tried(await chooseFrom(first, scales, maxBytes, profileLevel));
  if (second.bytes <= maxBytes) return planAt(second);
  return fits ? { ...planAt(first), raisedTo: second.level } : planAtFloor(scales, profileLevel, targetBytes);
}

/** Gives up as few whole pages as the target needs. Only this can miss it. */
export async function planAtFloor(scales: Scales, profileLevel: number, targetBytes: number): Promise<Plan> {
  const room = roomFor(scales, targetBytes);
  const floor = { level: LOWEST_LEVEL, bytes: await scales.measure(LOWEST_LEVEL, Infinity) };
  const smallest = floor.bytes <= room ? floor.bytes : await scales.measureSmallest();
  if (scales.otherBytes + smallest <= targetBytes * (1 + SUM_ERROR)) {
    return { level: LOWEST_LEVEL, maxBytes: room, isFinal: smallest > room };
  }

  const maxBytes = (scales.otherBytes + smallest) * MISSED_ALLOWANCE - scales.otherBytes;
  const level =
    floor.bytes < maxBytes ? await bestWithin(maxBytes, scales, profileLevel, floor) : LOWEST_LEVEL;
  return { level, maxBytes, isFinal: true };
}

async function bestWithin(
  maxBytes: number,
  scales: Scales,
  profileLevel: number,
  floor: SizeAtLevel,
): Promise<number> {
  const fits = async (level: number): Promise<boolean> => (await scales.measure(level, maxBytes)) <= maxBytes;
  const estimate = await correctedBy(floor, scales);
  if ((await estimate(profileLevel)) <= maxBytes && (await fits(profileLevel))) return profileLevel;
  // Where pictures are nearly all of a file, a tenth more of them would not show.
  if (floor.bytes >= maxBytes * MIN_USED_SHARE.usual) return floor.level;
  const { level } = await chooseFrom(floor, scales, maxBytes, profileLevel);
  return (await fits(level)) ? level : floor.level;
}

/** The next level to try, with what measuring this one has shown. */
async function chooseFrom(
  measured: SizeAtLevel,
  scales: Scales,
  maxBytes: number,
  profileLevel: number,
): Promise<SizeAtLevel> {
  const range =
    measured.bytes <= maxBytes ? { tooLarge: profileLevel, fitting: measured } : { tooLarge: measured.level };
  const search = { maxBytes: maxBytes / (1 + CORRECTED_MARGIN), minShare: AIMED_SHARE, ...range };
  return chooseLevel(await correctedBy(measured, scales), search);
}

/** What the target leaves for the images. */
export function roomFor({ otherBytes }: Scales, targetBytes: number): number {
  return targetBytes * (1 - SUM_ERROR) - otherBytes;
}

/** Takes the sample to be as far off at every level as it was at this one. */
async function correctedBy({ level, bytes }: SizeAtLevel, scales: Scales): Promise<Scales["estimate"]> {
  const factor = bytes / Math.max(1, await scales.estimate(level));
  return async (other) => factor * (await scales.estimate(other));
}

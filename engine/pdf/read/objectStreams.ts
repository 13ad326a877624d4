import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import type { StreamContent } from "../objects";
import { after, type Later } from "../unparsed/later";
import type { DictReader } from "./dictReader";
import { unpack } from "./filters";
import { STEPS_PER_LOOK } from "./syntax/scan";
import { blankEnd, integerAt, pairEnd, secondOfPair } from "./syntax/tokens";
import { type ScannedValue, scanValue } from "./syntax/value";

/** An unpacked object stream (ISO 32000-1, 7.5.7). */
export class ObjectStream {
  readonly bytes: Uint8Array;
  readonly objectCount: number;
  /** By object number less that of the first. Numbers mostly run on, and a map would take several times the memory. */
  private readonly offsets: number[] = [];
  private readonly firstNumber: number;

  private constructor(bytes: Uint8Array, objectCount: number) {
    this.bytes = bytes;
    this.objectCount = objectCount;
    this.firstNumber = integerAt(bytes, blankEnd(bytes, 0));
  }

  static async unpack(dicts: DictReader, stream: StreamContent): Promise<ObjectStream> {
    const count = await dicts.number(stream.dict, "N");
    const first = await dicts.number(stream.dict, "First");
    if (count === undefined || first === undefined) throw new Refusal("brokenXref", "not an object stream");
    const bytes = await unpack(dicts, stream);

    const container = new ObjectStream(bytes, count);
    for (let index = 1, at = 0; index <= count; index++) {
      const pair = blankEnd(bytes, at);
      at = pairEnd(bytes, pair);
      if (at < 0) throw new Refusal("damaged", "an object stream lists too few objects");
      container.offsets[integerAt(bytes, pair) - container.firstNumber] = first + secondOfPair(bytes, pair);
      if (index % STEPS_PER_LOOK === 0) await dicts.job.checkpoint();
    }
    return container;
  }

  read(number: number, job: Job): Later<ScannedValue> {
    const offset = this.offsets[number - this.firstNumber];
    if (offset === undefined) throw new Refusal("brokenXref", "an object is not in its object stream");
    const start = blankEnd(this.bytes, offset);
    return after(scanValue(this.bytes, start, job), (value) => {
      if (!value || this.overruns(number, value.end)) throw new Refusal("damaged", "an object has no end");
      return value;
    });
  }

  /** Viewers stop where the next object starts. */
  private overruns(number: number, end: number): boolean {
    const at = number - this.firstNumber;
    return this.offsets[at + 1] > this.offsets[at] && this.offsets[at + 1] < end - 1;
  }
}

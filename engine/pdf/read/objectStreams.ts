import { latin1 } from "../../bytes/fields";
import { Refusal } from "../../outcomes";
import { MAX_HELD_BYTES } from "../limits";
import type { StreamContent } from "../objects";
import type { DictReader } from "./dictReader";
import { unpackInto } from "./filters";
import {
  matchAt,
  matchEnd,
  PLAIN_VALUE,
  PLAIN_VALUE_BYTES,
  scanValue,
  type ScannedValue,
  skipBlank,
  SPACE,
  STEPS_PER_LOOK,
} from "./syntax/scan";

const NUMBER_AND_OFFSET = new RegExp(`${SPACE}*(\\d+)${SPACE}+(\\d+)`, "y");
const PLAIN_OBJECT = new RegExp(PLAIN_VALUE, "y");

/** An unpacked object stream (ISO 32000-1, 7.5.7). */
export class ObjectStream {
  readonly text: string;
  readonly objectCount: number;
  /** By object number less that of the first. Numbers mostly run on, and a map would take several times the memory. */
  private readonly offsets: number[] = [];
  private firstNumber = 0;

  private constructor(text: string, objectCount: number) {
    this.text = text;
    this.objectCount = objectCount;
  }

  static async unpack(dicts: DictReader, stream: StreamContent): Promise<ObjectStream> {
    const count = await dicts.number(stream.dict, "N");
    const first = await dicts.number(stream.dict, "First");
    if (count === undefined || first === undefined) throw new Refusal("brokenXref", "not an object stream");
    const parts: string[] = [];
    const sink = { write: async (bytes: Uint8Array) => void parts.push(latin1(bytes)) };
    await unpackInto(sink, dicts, stream, MAX_HELD_BYTES);
    const text = parts.join("");

    const container = new ObjectStream(text, count);
    for (let index = 1, at = 0; index <= count; index++) {
      const pair =
        matchAt(NUMBER_AND_OFFSET, text, at) ?? matchAt(NUMBER_AND_OFFSET, text, skipBlank(text, at));
      if (!pair) throw new Refusal("damaged", "an object stream lists too few objects");
      if (index === 1) container.firstNumber = Number(pair[1]);
      container.offsets[Number(pair[1]) - container.firstNumber] = first + Number(pair[2]);
      at = pair.index + pair[0].length;
      if (index % STEPS_PER_LOOK === 0) await dicts.job.checkpoint();
    }
    return container;
  }

  /** Undefined where it takes `read`. */
  readPlain(number: number): string | undefined {
    const offset = this.offsets[number - this.firstNumber] ?? this.text.length;
    const window = this.text.slice(offset, offset + PLAIN_VALUE_BYTES);
    const end = matchEnd(PLAIN_OBJECT, window, 0);
    return end < 0 || this.overruns(number, offset + end) ? undefined : window.slice(0, end);
  }

  async read(number: number, dicts: DictReader): Promise<ScannedValue> {
    const offset = this.offsets[number - this.firstNumber];
    if (offset === undefined) throw new Refusal("brokenXref", "an object is not in its object stream");
    const value = await scanValue(this.text, skipBlank(this.text, offset), dicts.job);
    if (!value || this.overruns(number, value.end)) throw new Refusal("damaged", "an object has no end");
    return value;
  }

  /** Viewers stop where the next object starts. */
  private overruns(number: number, end: number): boolean {
    const at = number - this.firstNumber;
    return this.offsets[at + 1] > this.offsets[at] && this.offsets[at + 1] < end - 1;
  }
}

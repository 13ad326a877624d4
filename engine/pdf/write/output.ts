import { latin1Bytes } from "../../bytes/fields";
import { MemorySink } from "../../bytes/sinks";
import { copyInto } from "../../bytes/sources";
import { deflateInto } from "../../bytes/zlib";
import type { Job, ScratchSink } from "../../job";
import type { Sink, Source } from "../../ports";
import { STEPS_PER_LOOK } from "../read/syntax/scan";

const TEXT_STEP_BYTES = 32 * 1024;
/** A viewer unpacks a whole object stream to reach one object, so they stay small. */
const PACK_BYTES = 128 * 1024;
/** Higher levels gain nothing on objects. */
const LEVEL = 6;
const MAX_PACKED = 2000;

export interface OutputStyle {
  readonly version: string;
  /** Object streams and a cross-reference stream, or else a classic table. */
  readonly isPacked: boolean;
}

/** Writes one revision, an object at a time. */
export class Output {
  private readonly sink: ScratchSink;
  private readonly job: Job;
  private readonly style: OutputStyle;
  /** By object number: an offset, or the number of an object stream. */
  private readonly places = [0];
  /** By object number: the index in its object stream, or -1. */
  private readonly indexes = [-1];
  /** What follows the bytes that the sink has had. */
  private heldText: string;
  /** The object stream that is being filled: its objects' numbers, its list of them and their text. */
  private packed: number[] = [];
  private packHead = "";
  private packBody = "";

  constructor(sink: ScratchSink, job: Job, style: OutputStyle) {
    this.sink = sink;
    this.job = job;
    this.style = style;
    const version = Math.max(Number(style.version), style.isPacked ? 1.5 : 1.2);
    this.heldText = `%PDF-${version.toFixed(1)}\n%\xe2\xe3\xcf\xd3\n`;
  }

  /** Every number handed out must be written. */
  newNumber(): number {
    this.indexes.push(-1);
    return this.places.push(0) - 1;
  }

  /** Holds an object that is no stream. Gives true when it is time to `flush`. */
  add(number: number, text: string): boolean {
    if (this.style.isPacked && !isUnpackable(text)) {
      this.packHead += `${number} ${this.packBody.length} `;
      this.packBody += `${text}\n`;
      this.packed.push(number);
      return this.isPackFull();
    }
    this.hold(number, `${text}\nendobj\n`);
    return this.heldText.length >= TEXT_STEP_BYTES;
  }

  async flush(): Promise<void> {
    await (this.isPackFull() ? this.writePack() : this.writeHeldText());
  }

  /** `dict` lacks its /Length. */
  async writeStream(number: number, dict: string, data: Source): Promise<void> {
    this.hold(number, `${dict.slice(0, -2)}/Length ${data.size}>>\nstream\n`);
    await this.writeHeldText();
    await copyInto(this.sink, data);
    this.heldText = "\nendstream\nendobj\n";
  }

  async finish(trailer: string): Promise<void> {
    if (this.packed.length > 0) await this.writePack();
    await this.writeHeldText();
    const start = this.sink.size;
    const entries = trailer.slice(2, -2);
    await (this.style.isPacked ? this.writeXrefStream(entries) : this.writeTable(entries));
    this.heldText += `startxref\n${start}\n%%EOF\n`;
    await this.writeHeldText();
  }

  private hold(number: number, text: string): void {
    this.places[number] = this.sink.size + this.heldText.length;
    this.heldText += `${number} 0 obj\n${text}`;
  }

  private writeHeldText(): Promise<void> {
    const text = this.heldText;
    this.heldText = "";
    return writeText(this.sink, text);
  }

  private isPackFull(): boolean {
    return this.packed.length >= MAX_PACKED || this.packBody.length >= PACK_BYTES;
  }

  private async writePack(): Promise<void> {
    const { packed, packHead, packBody } = this;
    const container = this.newNumber();
    packed.forEach((number, index) => {
      this.places[number] = container;
      this.indexes[number] = index;
    });
    this.packed = [];
    this.packHead = this.packBody = "";
    const dict = `<</Type/ObjStm/N ${packed.length}/First ${packHead.length}/Filter/FlateDecode>>`;
    await this.writeStream(
      container,
      dict,
      await this.deflated((plain) => writeText(plain, packHead + packBody)),
    );
  }

  private async writeTable(trailerEntries: string): Promise<void> {
    const { places } = this;
    this.heldText += `xref\n0 ${places.length}\n0000000000 65535 f \n`;
    for (let number = 1; number < places.length; number++) {
      this.heldText += `${String(places[number]).padStart(10, "0")} 00000 n \n`;
      if (this.heldText.length >= TEXT_STEP_BYTES) await this.writeHeldText();
    }
    this.heldText += `trailer\n<<${trailerEntries}/Size ${places.length}>>\n`;
  }

  private async writeXrefStream(trailerEntries: string): Promise<void> {
    const { places, indexes, job } = this;
    const own = this.newNumber();
    places[own] = this.sink.size;
    const placeBytes = Math.ceil(Math.max(places[own], own).toString(16).length / 2);
    const columns = placeBytes + 3;
    // Each row is stored as its difference from the one above, which is PNG's filter 2.
    const rows = new Uint8Array(places.length * (columns + 1));
    for (let number = 0, at = 0, typeAbove = 0, placeAbove = 0, indexAbove = 0; number <= own; number++) {
      const type = number === 0 ? 0 : indexes[number] < 0 ? 1 : 2;
      const place = places[number];
      const index = type === 2 ? indexes[number] : 0;
      rows[at++] = 2;
      rows[at++] = type - typeAbove;
      for (let unit = 256 ** (placeBytes - 1); unit >= 1; unit /= 256) {
        rows[at++] = ((place / unit) & 255) - ((placeAbove / unit) & 255);
      }
      rows[at++] = (index >> 8) - (indexAbove >> 8);
      rows[at++] = index - indexAbove;
      typeAbove = type;
      placeAbove = place;
      indexAbove = index;
      if (number % STEPS_PER_LOOK === 0) await job.checkpoint();
    }
    const shape = `/W[1 ${placeBytes} 2]/Filter/FlateDecode/DecodeParms<</Predictor 12/Columns ${columns}>>`;
    const dict = `<</Type/XRef${trailerEntries}/Size ${places.length}${shape}>>`;
    await this.writeStream(own, dict, await this.deflated((plain) => plain.write(rows)));
  }

  private async deflated(fill: (plain: Sink) => Promise<void>): Promise<Source> {
    const packed = new MemorySink();
    await deflateInto(packed, LEVEL, this.job, fill);
    return packed.source();
  }
}

/** A bare reference may not stand in an object stream (ISO 32000-1, 7.5.7), and validators seek signatures in the file. */
function isUnpackable(text: string): boolean {
  return text.includes("/ByteRange") || /^\d+ 0 R$/.test(text);
}

async function writeText(sink: Sink, text: string): Promise<void> {
  for (let at = 0; at < text.length; at += TEXT_STEP_BYTES) {
    await sink.write(latin1Bytes(text.slice(at, at + TEXT_STEP_BYTES)));
  }
}

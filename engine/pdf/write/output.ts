import { latin1Bytes, uintBytes } from "../../bytes/fields";
import { MemorySink } from "../../bytes/sinks";
import { copyInto, memorySource } from "../../bytes/sources";
import { deflateInto } from "../../bytes/zlib";
import type { Job, ScratchSink } from "../../job";
import type { Sink, Source } from "../../ports";

const TEXT_STEP_BYTES = 32 * 1024;
/** A viewer unpacks a whole object stream to reach one object, so they stay small. */
const PACK_BYTES = 128 * 1024;
const MAX_PACKED = 2000;
/** A bare reference may not stand in an object stream (ISO 32000-1, 7.5.7), and validators seek signatures in the file. */
const STAYS_UNPACKED = /^\d+ 0 R$|\/ByteRange/;

export interface OutputStyle {
  readonly version: string;
  /** Object streams and a cross-reference stream, or else a classic table. */
  readonly isPacked: boolean;
}

/** Writes one revision, an object at a time. */
export class Output {
  private readonly sink: ScratchSink;
  private readonly job: Job;
  private readonly layout: OutputStyle;
  /** By object number: an offset, or the number of an object stream. */
  private readonly places = [0];
  /** By object number: the index in its object stream, or -1. */
  private readonly indexes = [-1];
  private pack: { number: number; text: string }[] = [];
  private packBytes = 0;

  constructor(sink: ScratchSink, job: Job, layout: OutputStyle) {
    this.sink = sink;
    this.job = job;
    this.layout = layout;
  }

  /** Every number handed out must be written. */
  newNumber(): number {
    this.indexes.push(-1);
    return this.places.push(0) - 1;
  }

  async start(): Promise<void> {
    const version = Math.max(Number(this.layout.version), this.layout.isPacked ? 1.5 : 1.2);
    await writeText(this.sink, `%PDF-${version.toFixed(1)}\n%\xe2\xe3\xcf\xd3\n`);
  }

  /** With `data`, the text is a stream's dictionary without its /Length. */
  async write(number: number, text: string, data?: Source): Promise<void> {
    if (!data && this.layout.isPacked && !STAYS_UNPACKED.test(text)) {
      this.packBytes += text.length;
      if (this.pack.push({ number, text }) >= MAX_PACKED || this.packBytes >= PACK_BYTES)
        await this.writePack();
      return;
    }
    this.places[number] = this.sink.size;
    if (!data) return writeText(this.sink, `${number} 0 obj\n${text}\nendobj\n`);
    await writeText(this.sink, `${number} 0 obj\n${text.slice(0, -2)}/Length ${data.size}>>\nstream\n`);
    await copyInto(this.sink, data);
    await writeText(this.sink, "\nendstream\nendobj\n");
  }

  async finish(trailer: string): Promise<void> {
    if (this.pack.length > 0) await this.writePack();
    const start = this.sink.size;
    const entries = trailer.slice(2, -2);
    await (this.layout.isPacked ? this.writeXrefStream(entries) : this.writeTable(entries));
    await writeText(this.sink, `startxref\n${start}\n%%EOF\n`);
  }

  private async writePack(): Promise<void> {
    const container = this.newNumber();
    let contents = "";
    let body = "";
    for (const [index, { number, text }] of this.pack.entries()) {
      this.places[number] = container;
      this.indexes[number] = index;
      contents += `${number} ${body.length} `;
      body += `${text}\n`;
    }
    const dict = `<</Type/ObjStm/N ${this.pack.length}/First ${contents.length}/Filter/FlateDecode>>`;
    this.pack = [];
    this.packBytes = 0;
    await this.write(container, dict, await this.deflated((plain) => writeText(plain, contents + body)));
  }

  private async writeTable(trailerEntries: string): Promise<void> {
    const { places, sink } = this;
    let text = `xref\n0 ${places.length}\n0000000000 65535 f \n`;
    for (let number = 1; number < places.length; number++) {
      text += `${String(places[number]).padStart(10, "0")} 00000 n \n`;
      if (text.length < TEXT_STEP_BYTES) continue;
      await writeText(sink, text);
      text = "";
    }
    await writeText(sink, `${text}trailer\n<<${trailerEntries}/Size ${places.length}>>\n`);
  }

  private async writeXrefStream(trailerEntries: string): Promise<void> {
    const { places, indexes, job } = this;
    const own = this.newNumber();
    places[own] = this.sink.size;
    const placeBytes = Math.ceil(Math.max(places[own], own).toString(16).length / 2);
    const columns = placeBytes + 3;
    // Each row is stored as its difference from the one above, which is PNG's filter 2.
    const rows = new Uint8Array(places.length * (columns + 1));
    let above: number[] = new Array<number>(columns).fill(0);
    for (let number = 0, at = 0; number <= own; number++) {
      const index = Math.max(0, indexes[number]);
      const type = number === 0 ? 0 : indexes[number] < 0 ? 1 : 2;
      const row = [type, ...uintBytes(places[number], placeBytes), index >> 8, index & 255];
      rows[at++] = 2;
      for (let i = 0; i < columns; i++) rows[at++] = row[i] - above[i];
      above = row;
      if (job.isDue()) await job.checkpoint();
    }
    const shape = `/W[1 ${placeBytes} 2]/Filter/FlateDecode/DecodeParms<</Predictor 12/Columns ${columns}>>`;
    const dict = `<</Type/XRef${trailerEntries}/Size ${places.length}${shape}>>`;
    await this.write(own, dict, await this.deflated((plain) => plain.write(rows)));
  }

  private async deflated(fill: (plain: Sink) => Promise<void>): Promise<Source> {
    const packed = new MemorySink();
    await deflateInto(packed, 6, this.job, fill);
    return memorySource(packed.bytes());
  }
}

async function writeText(sink: Sink, text: string): Promise<void> {
  for (let at = 0; at < text.length; at += TEXT_STEP_BYTES) {
    await sink.write(latin1Bytes(text.slice(at, at + TEXT_STEP_BYTES)));
  }
}

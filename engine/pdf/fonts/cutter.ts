import type { PDFRef } from "pdf-lib";

import { MemorySink } from "../../bytes/sinks";
import { deflateInto } from "../../bytes/zlib";
import { unlessRefused } from "../../outcomes";
import type { Source } from "../../ports";
import { perDocument } from "../content/perDocument";
import { storedContentBytes } from "../content/streams";
import { doubt } from "../doubt";
import { nameOf, type PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { unpack } from "../read/filters";
import { CffFont } from "./cff";
import { isCff } from "./cff/read";
import { demandOn } from "./demand";
import { effortOn } from "./effort";
import { formFontsOf } from "./formFonts";
import type { FontProgram } from "./program";
import { openSfnt } from "./sfnt";
import { isSfnt } from "./sfnt/tables";
import { ShownText } from "./shownText";

const MIN_STORED_BYTES = 6 * 1024;
/** A font with fewer has most likely been cut by its producer. */
const MIN_WHOLE_OUTLINES = 150;
/** Even so, pages that were taken out of a longer document leave glyphs behind. */
const SPARE_SHARE_OF_SUBSET = 0.1;
/** What a blank glyph's metrics and codes take, deflated. */
const BLANK_GLYPH_BYTES = 3;
/** Content is read for a font that may save this much, and this share of the content's stored size. */
const MIN_GAIN_BYTES = 2 * 1024;
const MIN_GAIN_SHARE = 0.1;
const MAX_REMEMBERED_BYTES = 24 * 1024 * 1024;
const LONGEST_AT_LEVEL_9 = 512 * 1024;

export interface Cut {
  readonly deflated: Source;
  readonly plainBytes: number;
  /** Whether glyphs may have gone, and not only tables. */
  readonly isSubset: boolean;
}

export const cutterOf = perDocument((doc) => new Cutter(doc));

/** Decides for each font program how much work it repays, and remembers the result. */
class Cutter {
  private readonly doc: PdfDocument;
  private readonly cuts = new Map<PDFRef, Cut | null>();
  private rememberedBytes = 0;
  private contentBytes?: number;
  private text?: ShownText | null;

  constructor(doc: PdfDocument) {
    this.doc = doc;
  }

  async cutOnce(stream: PdfStream): Promise<Cut | null> {
    if (stream.data.size < MIN_STORED_BYTES) return null;
    const known = this.cuts.get(stream.ref);
    if (known !== undefined) return known;
    const cut = await unlessRefused(this.cut(stream));
    this.rememberedBytes += cut?.deflated.size ?? 0;
    if (!cut || this.rememberedBytes <= MAX_REMEMBERED_BYTES) this.cuts.set(stream.ref, cut);
    return cut;
  }

  private async cut(stream: PdfStream): Promise<Cut | null> {
    const { doc } = this;
    const { programs: typable } = await formFontsOf(doc);
    if (typable.has(stream.ref) || stream.dict.has(nameOf("F"))) return null;
    const effort = effortOn(doc);
    const whole = await unpack(doc, stream);
    if (!isSfnt(whole) && !isCff(whole)) throw doubt("a font of another format");
    const program = await (isSfnt(whole) ? openSfnt(whole, effort) : CffFont.read(whole, effort));

    const text = await this.textIfItRepays(likelyGain(program, stream.data.size / whole.length));
    // Reading the pages may have found more fields.
    if (typable.has(stream.ref)) return null;
    const cutting = text && demandOn(doc, stream.ref, text).then((demand) => program.cut(demand));
    const subset = cutting && (await unlessRefused(cutting));
    const font = subset ?? (await program.cut(null));
    if (font[0] === whole) return null;
    const plainBytes = font.reduce((sum, part) => sum + part.length, 0);
    await effort.pay(plainBytes / 4);
    const deflated = new MemorySink();
    await deflateInto(deflated, plainBytes > LONGEST_AT_LEVEL_9 ? 6 : 9, doc.job, async (plain) => {
      for (const part of font) await plain.write(part);
    });
    if (deflated.size >= stream.data.size) return null;
    return { deflated: deflated.source(), plainBytes, isSubset: subset !== null };
  }

  /** Once it has been read for one font, it serves the others. */
  private async textIfItRepays(gainBytes: number): Promise<ShownText | null> {
    if (this.text !== undefined || gainBytes < MIN_GAIN_BYTES) return this.text ?? null;
    this.contentBytes ??= (await unlessRefused(storedContentBytes(this.doc))) ?? Infinity;
    if (gainBytes < this.contentBytes * MIN_GAIN_SHARE) return null;
    return (this.text = await unlessRefused(ShownText.read(this.doc)));
  }
}

function likelyGain({ glyphCount, outlineCount, outlineBytes }: FontProgram, storedShare: number): number {
  const ofOutlines =
    outlineBytes * storedShare * (outlineCount >= MIN_WHOLE_OUTLINES ? 1 : SPARE_SHARE_OF_SUBSET);
  return ofOutlines + (glyphCount - outlineCount) * BLANK_GLYPH_BYTES;
}

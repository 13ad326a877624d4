import { unlessRefused } from "../../../outcomes";
import { doubt } from "../../doubt";
import { CffFont } from "../cff";
import { isSimpleCode } from "../characters";
import type { FontEffort } from "../effort";
import type { Demand, FontProgram } from "../program";
import { glyphsOfCharacters } from "./characterGlyphs";
import { cmapFor } from "./cmap";
import { Outlines } from "./outlines";
import { GlyphNames } from "./post";
import { readTables, requiredTable, type Tables, writeTables } from "./tables";
import { metricsFor, shortNames } from "./trim";

/**
 * A PDF places each glyph itself and draws its outline (ISO 32000-1, 9.9), so no viewer reads the other tables: layout
 * rules, variations, screen bitmaps and device metrics.
 */
const READ =
  /^(?:head|maxp|loca|glyf|CFF |cvt |fpgm|prep|gasp|[hv]hea|[hv]mtx|VORG|cmap|name|post|OS\/2|GSUB)$/;
/** These hold glyphs of another kind, which some viewers draw. */
const OTHER_GLYPHS = /^(?:COLR|CBDT|sbix|SVG |CFF2|VARC)$/;

/** TrueType, or OpenType around CFF. */
export async function openSfnt(font: Uint8Array, effort: FontEffort): Promise<FontProgram> {
  const tables = readTables(font, READ);
  if (readTables(font, OTHER_GLYPHS).size > 0 || tables.has("glyf") === tables.has("CFF ")) {
    throw doubt("glyphs of another kind");
  }
  const shapes = tables.has("glyf")
    ? new Outlines(tables, effort)
    : await CffFont.read(requiredTable(tables, "CFF "), effort);
  const outlineCount = shapes instanceof Outlines ? await shapes.count() : shapes.outlineCount;

  const cut = async (demand: Demand | null): Promise<Uint8Array[]> => {
    const kept = new Map(tables);
    // PDFium finds the upright forms for vertical writing in GSUB.
    if (!tables.has("vhea") || demand?.isVertical === false) kept.delete("GSUB");
    await replaceTable(kept, "name", async (names) => shortNames(names));
    if (demand && outlineCount !== null) await cutGlyphs(kept, shapes, demand, effort);
    return writeTables(font, kept, effort);
  };
  return {
    glyphCount: shapes.glyphCount,
    outlineCount: outlineCount ?? 0,
    outlineBytes: shapes.outlineBytes,
    cut,
  };
}

async function cutGlyphs(
  tables: Tables,
  shapes: Outlines | CffFont,
  demand: Demand,
  effort: FontEffort,
): Promise<void> {
  const { ids, characters } = demand;
  const post = tables.get("post")?.data;
  const reading = post?.length ? GlyphNames.read(post, effort) : Promise.resolve(null);
  const names = await (characters.length > 0 ? reading : unlessRefused(reading));
  const glyphs = shapes instanceof Outlines ? new Set(ids).add(0) : await shapes.glyphsFor(demand);
  if (characters.length > 0) {
    for (const glyph of await glyphsOfCharacters(characters, requiredTable(tables, "cmap"), names, effort))
      glyphs.add(glyph);
  }

  if (shapes instanceof Outlines) {
    await shapes.addComponents(glyphs);
    const { glyf, loca } = await shapes.keepOnly(glyphs);
    tables.set("glyf", { data: glyf }).set("loca", { data: loca });
  } else tables.set("CFF ", { data: await shapes.keepOnly(glyphs) });
  const metrics = (data: Uint8Array, header: string): Promise<Uint8Array> =>
    metricsFor(data, requiredTable(tables, header), glyphs, effort);
  tables.set("hmtx", { data: await metrics(requiredTable(tables, "hmtx"), "hhea") });
  await replaceTable(tables, "vmtx", async (data) => metrics(data, "vhea"));
  if (names) await replaceTable(tables, "post", () => names.keepOnly(glyphs));
  // A viewer may tell the text from a glyph's code. For a simple font, it also chooses a map by the codes that it has.
  const keeps = (code: number, glyph: number): boolean =>
    glyphs.has(glyph) || (characters.length > 0 && isSimpleCode(code));
  await replaceTable(tables, "cmap", (cmap) => cmapFor(cmap, keeps, effort));
}

/** A table stays as it is where it is in doubt, or would grow. */
async function replaceTable(
  tables: Tables,
  tag: string,
  make: (data: Uint8Array) => Promise<Uint8Array>,
): Promise<void> {
  const table = tables.get(tag);
  const data = table && (await unlessRefused(make(table.data)));
  if (data && data.length <= table.data.length) tables.set(tag, { data });
}

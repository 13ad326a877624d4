import { blocksIn, type Plane } from "../../../jpeg/coefficients/plane";
import { BarePaper } from "./barePaper";
import { BlockWriter } from "./blockWriter";
import { forEachOf, forEachRow, newMap } from "./grid";
import type { Page, PlainJpeg } from "./page";
import { copyOf, type Raster, rowDrawerOf } from "./raster";
import { tintRow } from "./tint";

/** A block of paper that strays from its mean by no more than this, as a root mean square, is coded flat. */
const MAX_GRAIN = 4;
/** The codec's resampling spreads a stroke about this many of the mask's pixels. */
const INK_REACH = 4;

/**
 * The plain JPEG without its print. Blocks that no print touches keep their very coefficients, so a photo or a pale
 * stamp is just what it would be in the plain JPEG. The others are made anew from the pixels that show.
 */
export class Paper {
  readonly planes: readonly (Plane & { readonly rows: Int32Array[] })[];
  /** The planes as a viewer decodes them. */
  readonly drawn: readonly Raster[];
  private readonly page: Page;
  private readonly plain: readonly Plane[];
  private readonly bare: BarePaper;
  private readonly columns: readonly Span[];
  private readonly rows: readonly Span[];

  constructor(page: Page, { planes: plain, drawn }: PlainJpeg) {
    this.planes = plain.map((plane) => ({ ...plane, dc: plane.dc.slice(), rows: [...plane.rows] }));
    this.drawn = drawn.map(copyOf);
    this.page = page;
    this.plain = plain;
    this.bare = new BarePaper(page);
    this.columns = spansOf(plain[0].width, page.raster.width);
    this.rows = spansOf(plain[0].height, page.raster.height);
  }

  /** Follows a change of the mask in these cells, and gives a map of the cells that may now look different. */
  async update(changed: readonly number[]): Promise<Uint8Array> {
    const { planes, plain, drawn, columns, rows } = this;
    const { raster, mask } = this.page;
    const [luma] = planes;
    await this.bare.update(changed);
    const [isChanged, redrawn] = [newMap(raster), newMap(raster)];
    const hasChanged = new Uint8Array(raster.rows);
    await forEachOf(
      changed,
      raster,
      (cell) => void (isChanged[cell] = hasChanged[(cell / raster.columns) | 0] = 1),
    );
    const isStale = (row: number): boolean =>
      row < rows.length && hasChanged.subarray(rows[row].firstCell, rows[row].endCell).includes(1);

    const writer = new BlockWriter(luma, MAX_GRAIN);
    const drawRow = planes.map((plane, at) => rowDrawerOf(plane, drawn[at]));
    await forEachRow(drawn[0], (_start, _end, row) => {
      if (!isStale(row)) return;
      const down = rows[row];
      columns.forEach((across, column) => {
        if (!this.hasAny(isChanged, across, down)) return writer.copy(luma, row, column);
        // Two by two blocks share their colour.
        const [left, right] = [columns[column & ~1].firstCell, (columns[column | 1] ?? across).endCell];
        for (let y = rows[row & ~1].firstCell, end = (rows[row | 1] ?? down).endCell; y < end; y++) {
          redrawn.fill(1, y * raster.columns + left, y * raster.columns + right);
        }
        if (!this.hasAny(mask.counts, across, down)) return writer.copy(plain[0], row, column);
        this.bare.sample(writer.samples, across.edges, down.edges);
        writer.write(row, column);
      });
      luma.rows[row] = writer.takeRow();
      drawRow[0](row);
    });
    for (let at = 1; at < planes.length; at++) {
      const lumaRows = luma.down / planes[at].down;
      await forEachRow(drawn[at], (_start, _end, row) => {
        if (!isStale(lumaRows * row) && !isStale(lumaRows * (row + 1) - 1)) return;
        tintRow(planes[at], plain[at], luma, plain[0], row);
        drawRow[at](row);
      });
    }
    return redrawn;
  }

  private hasAny(map: Uint8Array, across: Span, down: Span): boolean {
    const { columns } = this.page.raster;
    const { firstCell, endCell } = across;
    for (
      let line = down.firstCell * columns, bottom = down.endCell * columns;
      line < bottom;
      line += columns
    ) {
      for (let cell = line + firstCell, end = line + endCell; cell < end; cell++)
        if (map[cell] > 0) return true;
    }
    return false;
  }
}

/** Where a row or a column of the paper's blocks lies in the mask. */
interface Span {
  /** Of its eight pixels. Those that only pad a block are empty. */
  readonly edges: Int32Array;
  /** The cells whose ink would show in it. */
  readonly firstCell: number;
  readonly endCell: number;
}

function spansOf(paperSide: number, maskSide: number): Span[] {
  return Array.from({ length: blocksIn(paperSide) }, (_, block) => {
    const edges = Int32Array.from({ length: 9 }, (_, at) =>
      Math.min(maskSide, Math.round(((8 * block + at) * maskSide) / paperSide)),
    );
    const endCell = blocksIn(Math.min(maskSide, edges[8] + INK_REACH));
    return { edges, firstCell: Math.max(0, edges[0] - INK_REACH) >> 3, endCell };
  });
}

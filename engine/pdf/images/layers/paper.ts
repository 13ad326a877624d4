import { blocksIn, type Plane } from "../../../jpeg/coefficients/plane";
import { BarePaper } from "./barePaper";
import { BlockWriter } from "./blockWriter";
import { cellsOf, forEachOf, forEachRow, newMap } from "./grid";
import type { Page, PlainJpeg } from "./page";
import { copyOf, type Raster, rowDrawerOf } from "./raster";

/** A block of paper that strays from its mean by no more than this, as a root mean square, is coded flat. */
const MAX_GRAIN = 3;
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
  /** The cells whose colour is the plain JPEG's, whatever ink is near. */
  private readonly hasPlainTint: Uint8Array;
  private readonly spans: readonly { readonly columns: Span[]; readonly rows: Span[] }[];

  constructor(page: Page, { planes: plain, drawn }: PlainJpeg) {
    this.planes = plain.map((plane) => ({ ...plane, dc: plane.dc.slice(), rows: [...plane.rows] }));
    this.drawn = drawn.map(copyOf);
    this.page = page;
    this.plain = plain;
    this.bare = new BarePaper(page);
    this.hasPlainTint = newMap(page.raster);
    this.spans = plain.map(({ width, height }) => ({
      columns: spansOf(width, page.raster.width),
      rows: spansOf(height, page.raster.height),
    }));
  }

  /** Follows a change of the mask in these cells, and gives a map of the cells that may now look different. */
  async update(changed: readonly number[]): Promise<Uint8Array> {
    const { raster } = this.page;
    await this.bare.update(changed);
    const [isChanged, redrawn] = [newMap(raster), newMap(raster)];
    await forEachOf(changed, raster, (cell) => void (isChanged[cell] = 1));
    for (const channel of this.planes.keys()) await this.updateChannel(channel, isChanged, redrawn);
    return redrawn;
  }

  /** Takes effect with an `update` of the same cells. */
  async restoreTint(cells: readonly number[]): Promise<void> {
    await forEachOf(cells, this.page.raster, (cell) => void (this.hasPlainTint[cell] = 1));
  }

  /** The cells that must be free of ink for the paper to have the plain JPEG's tones at these places. */
  async cellsBearingOn(places: readonly number[]): Promise<number[]> {
    const { raster } = this.page;
    const [{ columns, rows }] = this.spans;
    const bears = newMap(raster);
    const over = (spans: Span[], at: number): Span[] =>
      spans.filter(({ firstCell, endCell }) => firstCell <= at && at < endCell);
    await forEachOf(places, raster, (cell) => {
      for (const across of over(columns, cell % raster.columns)) {
        for (const down of over(rows, (cell / raster.columns) | 0)) this.mark(bears, across, down);
      }
    });
    return cellsOf(raster, bears);
  }

  private async updateChannel(channel: number, isChanged: Uint8Array, redrawn: Uint8Array): Promise<void> {
    const { raster, chroma, mask } = this.page;
    const [plane, plain, { columns, rows }] = [
      this.planes[channel],
      this.plain[channel],
      this.spans[channel],
    ];
    const writer = new BlockWriter(plane, MAX_GRAIN);
    const drawRow = rowDrawerOf(plane, this.drawn[channel]);
    await forEachRow(this.drawn[channel], (_start, _end, row) => {
      const down = rows[row];
      if (!isChanged.subarray(down.firstCell * raster.columns, down.endCell * raster.columns).includes(1))
        return;
      columns.forEach((across, column) => {
        if (!this.hasAny(isChanged, across, down)) return writer.copy(plane, row, column);
        this.mark(redrawn, across, down);
        const isRestored = channel > 0 && this.hasAny(this.hasPlainTint, across, down);
        if (isRestored || !this.hasAny(mask.counts, across, down)) return writer.copy(plain, row, column);
        if (channel === 0) this.bare.sampleTones(writer.samples, across.edges, down.edges);
        else this.bare.sampleTints(chroma[channel - 1], writer.samples, across.edges, down.edges);
        writer.write(row, column);
      });
      plane.rows[row] = writer.takeRow();
      drawRow(row);
    });
  }

  private mark(map: Uint8Array, across: Span, down: Span): void {
    const { columns } = this.page.raster;
    for (let row = down.firstCell; row < down.endCell; row++) {
      map.fill(1, row * columns + across.firstCell, row * columns + across.endCell);
    }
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

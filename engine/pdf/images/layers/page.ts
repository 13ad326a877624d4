import type { Plane } from "../../../jpeg/coefficients/plane";
import type { Mask } from "./mask";
import type { PrintAreas } from "./print";
import type { Raster } from "./raster";

/** A page, and the print that is lifted from it. */
export interface Page {
  /** Its luma. The print and the mask share its grid. */
  readonly raster: Raster;
  /** Empty for a grey page. */
  readonly chroma: readonly Raster[];
  readonly print: PrintAreas;
  readonly mask: Mask;
}

/** What would be sent without layers: as it is coded, and as a viewer draws it. */
export interface PlainJpeg {
  readonly planes: readonly Plane[];
  readonly drawn: readonly Raster[];
  /** The share on each side that may be no part of the sheet. */
  readonly margin: number;
}

import type { Plane } from "../../../jpeg/coefficients/plane";
import type { Mask } from "./mask";
import type { PrintAreas } from "./print";
import type { Raster } from "./raster";

/** A page's luma at the mask's size, and the print that is lifted from it. All three share one grid. */
export interface Page {
  readonly raster: Raster;
  readonly print: PrintAreas;
  readonly mask: Mask;
}

/** What would be sent without layers: as it is coded, and as a viewer draws it. */
export interface PlainJpeg {
  readonly planes: readonly Plane[];
  readonly drawn: readonly Raster[];
}

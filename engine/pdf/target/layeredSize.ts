import type { Step } from "../../profiles";
import type { PdfImage } from "../images/image";
import { printSizingFor } from "../images/layers/printSizing";
import type { Recoded } from "../images/recode/recoded";
import { sizeFor } from "../images/sizing";

/** Fitted to scans and phone photos: how each layer grows with its dpi. The paper's power includes its quality. */
const PRINT_POWER = 1;
const PAPER_POWER = 2.2;

/** What a page that was layered at one step would take at another. Finding out for real is slow. */
export function layeredBytesAt(step: Step, image: PdfImage, layered: Recoded): number {
  const { bytes, printBytes = 0, dpi, printDpi } = layered;
  const grown = (from: number | null, to: number | undefined, power: number): number =>
    from && to ? (to / from) ** power : 1;
  return (
    printBytes * grown(printDpi, printSizingFor(image, step)?.dpi, PRINT_POWER) +
    (bytes - printBytes) * grown(dpi, sizeFor(image, step).dpi, PAPER_POWER)
  );
}

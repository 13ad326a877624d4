import type { PdfStream } from "../../objects";

export interface PageSize {
  readonly widthPt: number;
  readonly heightPt: number;
}

/** How an image is drawn, over all its uses. */
export interface Placement {
  readonly stream: PdfStream;
  /** The largest size along each of its own sides. NaN where that is not known. */
  readonly widthPt: number;
  readonly heightPt: number;
  /** Whether it is anywhere used for transparency. */
  readonly isMask: boolean;
  /**
   * Whether a small change in its samples may anywhere make a large one on the page: under a transfer function, or a
   * blend mode such as Difference. Only lossless coding is safe then.
   */
  readonly hasTransfer: boolean;
  /** Whether a page or its forms always draw it with no alpha, blend mode, soft mask, overprint or transfer in force. */
  readonly isPlain: boolean;
  /** Whether it is among the file's smallest pictures, which together take too little to matter. */
  readonly isMinor?: boolean;
  /** Set if it always fills a page of this size on which nothing else shows. Before the page's /Rotate. */
  readonly solePage: PageSize | null;
}

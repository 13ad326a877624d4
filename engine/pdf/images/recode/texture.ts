/** Primes, so that the samples fall on every channel and follow no grid in the picture. */
const ROW_STEP = 5;
const BYTE_STEP = 7;
/** Of 255, between neighbours. */
const MIN_EDGE = 32;
const MIN_FLAT_SHARE = 0.35;
const MIN_EDGE_SHARE = 0.2;

/** Tells line art from photos, by how each pixel differs from the one before it. */
export class Texture {
  private readonly channels: number;
  private rows = 0;
  private samples = 0;
  private changes = 0;
  private edges = 0;

  constructor(channels: number) {
    this.channels = channels;
  }

  /** Largely flat, and what is not is often a hard edge: just what JPEG smears. */
  get isLineArt(): boolean {
    return !this.isSmooth && 1 - this.changes / this.samples >= MIN_FLAT_SHARE;
  }

  get isSmooth(): boolean {
    return this.edges < this.changes * MIN_EDGE_SHARE;
  }

  addRow(row: Uint8Array): void {
    if (this.rows++ % ROW_STEP !== 0) return;
    const { channels } = this;
    for (let at = channels, end = row.length; at < end; at += BYTE_STEP) {
      const change = row[at] - row[at - channels];
      if (change === 0) continue;
      this.changes++;
      if (change >= MIN_EDGE || change <= -MIN_EDGE) this.edges++;
    }
    this.samples += row.length / BYTE_STEP;
  }
}

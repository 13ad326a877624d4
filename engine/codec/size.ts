import type { Conversion } from "../ports";

export interface PixelSize {
  readonly width: number;
  readonly height: number;
}

export type Bounds = Pick<Conversion, "maxWidth" | "maxHeight">;

export function scaleToFit({ width, height }: PixelSize, { maxWidth, maxHeight }: Bounds): number {
  return Math.min(1, maxWidth / width, maxHeight / height);
}

export function fitted(size: PixelSize, bounds: Bounds): PixelSize {
  const scale = scaleToFit(size, bounds);
  const scaled = (px: number): number => Math.max(1, Math.round(px * scale));
  return { width: scaled(size.width), height: scaled(size.height) };
}

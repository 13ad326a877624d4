import { isOpaque } from "../rgba";

/** How much the eye minds an error in each channel. One in alpha shows in all three colours. */
export const RED_WEIGHT = 3;
export const GREEN_WEIGHT = 5;
export const BLUE_WEIGHT = 2;
export const ALPHA_WEIGHT = RED_WEIGHT + GREEN_WEIGHT + BLUE_WEIGHT;
/** The squared distance between two greys one level apart. */
export const ONE_LEVEL = ALPHA_WEIGHT;

/** A colour premultiplied by its alpha, so that an error counts only as much as it shows. */
export interface Point {
  readonly red: number;
  readonly green: number;
  readonly blue: number;
  readonly alpha: number;
}

export function premultiplied(pixel: number): number {
  if (isOpaque(pixel)) return pixel;
  const alpha = pixel >>> 24;
  const share = alpha / 255;
  const red = (pixel & 255) * share + 0.5;
  const green = ((pixel >> 8) & 255) * share + 0.5;
  const blue = ((pixel >> 16) & 255) * share + 0.5;
  return red | (green << 8) | (blue << 16) | (alpha << 24);
}

/** Takes a premultiplied pixel. */
export function pointOf(pixel: number): Point {
  return { red: pixel & 255, green: (pixel >> 8) & 255, blue: (pixel >> 16) & 255, alpha: pixel >>> 24 };
}

/** Gives a pixel that is not premultiplied. */
export function pixelOf({ red, green, blue, alpha }: Point): number {
  const straight = (value: number): number => Math.min(255, Math.round((value * 255) / alpha));
  return straight(red) | (straight(green) << 8) | (straight(blue) << 16) | (alpha << 24);
}

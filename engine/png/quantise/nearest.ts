import { ALPHA_WEIGHT, BLUE_WEIGHT, GREEN_WEIGHT, type Point, RED_WEIGHT } from "./colour";

/** Gives the index of the palette's nearest colour to a premultiplied pixel that is not fully transparent. */
export type Search = (pixel: number) => number;

/** Five bits of red and of blue, and six of green. */
const START_CELLS = 2 ** 16;

/**
 * Opaque pixels get opaque colours, and translucent ones translucent colours. The search walks from the last answer for
 * a like pixel through its neighbours, nearest first; one more than twice as far as the pixel cannot be nearer to it
 * (Orchard, 1991).
 */
export function searchIn(points: readonly Point[]): Search {
  const reds = Uint8Array.from(points, ({ red }) => red);
  const greens = Uint8Array.from(points, ({ green }) => green);
  const blues = Uint8Array.from(points, ({ blue }) => blue);
  const alphas = Uint8Array.from(points, ({ alpha }) => alpha);
  const opaque = points.flatMap(({ alpha }, index) => (alpha === 255 ? index : []));
  const translucent = points.flatMap(({ alpha }, index) => (alpha > 0 && alpha < 255 ? index : []));

  const neighbourLists: (Int32Array | undefined)[] = points.map(() => undefined);
  /** Each is a distance above an index in the low byte. The colour itself comes first. */
  const listNeighbours = (own: number): Int32Array => {
    const { red, green, blue, alpha } = points[own];
    const alike = alpha === 255 ? opaque : translucent;
    const list = new Int32Array(alike.length);
    for (let i = 0, count = alike.length, gap = 0; i < count; i++) {
      const index = alike[i];
      const distance =
        RED_WEIGHT * (gap = reds[index] - red) * gap +
        GREEN_WEIGHT * (gap = greens[index] - green) * gap +
        BLUE_WEIGHT * (gap = blues[index] - blue) * gap +
        ALPHA_WEIGHT * (gap = alphas[index] - alpha) * gap;
      list[i] = (distance << 8) | index;
    }
    return (neighbourLists[own] = list.sort());
  };
  /** One more than the last answer for an opaque pixel in each cell. */
  const starts = new Uint16Array(START_CELLS);
  let lastOpaque = opaque[0];
  let lastTranslucent = translucent[0];

  return (pixel) => {
    const red = pixel & 255;
    const green = (pixel >> 8) & 255;
    const blue = (pixel >> 16) & 255;
    const alpha = pixel >>> 24;
    const cell = (red >> 3) | ((green >> 2) << 5) | ((blue >> 3) << 11);
    let best = alpha !== 255 ? lastTranslucent : (starts[cell] || lastOpaque + 1) - 1;
    let bestDistance = 0x7fffffff;
    let neighbours = neighbourLists[best] ?? listNeighbours(best);
    for (let i = 0, count = neighbours.length; i < count;) {
      const neighbour = neighbours[i++];
      if (neighbour >> 10 >= bestDistance) break;
      const index = neighbour & 255;
      let gap = greens[index] - green;
      let sum = GREEN_WEIGHT * gap * gap + RED_WEIGHT * (gap = reds[index] - red) * gap;
      if (sum >= bestDistance) continue;
      sum += BLUE_WEIGHT * (gap = blues[index] - blue) * gap;
      if (alpha !== 255) sum += ALPHA_WEIGHT * (gap = alphas[index] - alpha) * gap;
      if (sum >= bestDistance) continue;
      bestDistance = sum;
      if (index === best) continue;
      best = index;
      neighbours = neighbourLists[best] ?? listNeighbours(best);
      i = 1;
    }
    if (alpha !== 255) return (lastTranslucent = best);
    starts[cell] = best + 1;
    return (lastOpaque = best);
  };
}

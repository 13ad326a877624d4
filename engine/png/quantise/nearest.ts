import { ALPHA_WEIGHT, BLUE_WEIGHT, GREEN_WEIGHT, type Point, RED_WEIGHT } from "./colour";

function distance(first: Point, second: Point): number {
  const red = first.red - second.red;
  const green = first.green - second.green;
  const blue = first.blue - second.blue;
  const alpha = first.alpha - second.alpha;
  return (
    RED_WEIGHT * red * red +
    GREEN_WEIGHT * green * green +
    BLUE_WEIGHT * blue * blue +
    ALPHA_WEIGHT * alpha * alpha
  );
}

/** Gives the index of the palette's nearest colour to a premultiplied pixel that is not fully transparent. */
export type Search = (pixel: number) => number;

/**
 * Opaque pixels get opaque colours, and translucent ones translucent colours. The search walks from the last answer
 * through its neighbours, nearest first; one more than twice as far as the pixel cannot be nearer to it (Orchard, 1991).
 */
export function searchIn(points: readonly Point[]): Search {
  const neighbourLists: (Int32Array | undefined)[] = points.map(() => undefined);
  /** Each is a distance above an index in the low byte. The colour itself comes first. */
  const listNeighbours = (index: number): Int32Array => {
    const point = points[index];
    const list: number[] = [];
    points.forEach((other, otherIndex) => {
      const isAlike = other.alpha > 0 && (other.alpha === 255) === (point.alpha === 255);
      if (isAlike) list.push((distance(point, other) << 8) | otherIndex);
    });
    return (neighbourLists[index] = new Int32Array(list).sort());
  };
  let lastOpaque = points.findIndex(({ alpha }) => alpha === 255);
  let lastTranslucent = points.findIndex(({ alpha }) => alpha > 0 && alpha < 255);

  const reds = Uint8Array.from(points, ({ red }) => red);
  const greens = Uint8Array.from(points, ({ green }) => green);
  const blues = Uint8Array.from(points, ({ blue }) => blue);
  const alphas = Uint8Array.from(points, ({ alpha }) => alpha);

  return (pixel) => {
    const red = pixel & 255;
    const green = (pixel >> 8) & 255;
    const blue = (pixel >> 16) & 255;
    const alpha = pixel >>> 24;
    let best = alpha === 255 ? lastOpaque : lastTranslucent;
    let bestDistance = 0x7fffffff;
    let neighbours = neighbourLists[best] ?? listNeighbours(best);
    for (let i = 0, count = neighbours.length; i < count;) {
      const neighbour = neighbours[i++];
      if (neighbour >> 10 >= bestDistance) break;
      const index = neighbour & 255;
      let gap = greens[index] - green;
      let sum = GREEN_WEIGHT * gap * gap;
      if (sum >= bestDistance) continue;
      sum += RED_WEIGHT * (gap = reds[index] - red) * gap + BLUE_WEIGHT * (gap = blues[index] - blue) * gap;
      if (alpha !== 255) sum += ALPHA_WEIGHT * (gap = alphas[index] - alpha) * gap;
      if (sum >= bestDistance) continue;
      bestDistance = sum;
      if (index === best) continue;
      best = index;
      neighbours = neighbourLists[best] ?? listNeighbours(best);
      i = 1;
    }
    return alpha === 255 ? (lastOpaque = best) : (lastTranslucent = best);
  };
}

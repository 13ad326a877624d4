import { ALPHA_WEIGHT, BLUE_WEIGHT, GREEN_WEIGHT, type Point, RED_WEIGHT } from "./colour";

function distance(point: Point, red: number, green: number, blue: number, alpha: number): number {
  const redGap = point.red - red;
  const greenGap = point.green - green;
  const blueGap = point.blue - blue;
  const alphaGap = point.alpha - alpha;
  return (
    RED_WEIGHT * redGap * redGap +
    GREEN_WEIGHT * greenGap * greenGap +
    BLUE_WEIGHT * blueGap * blueGap +
    ALPHA_WEIGHT * alphaGap * alphaGap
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
  const listNeighbours = (index: number): Int32Array => {
    const { red, green, blue, alpha } = points[index];
    const list: number[] = [];
    points.forEach((other, otherIndex) => {
      if (otherIndex === index || other.alpha === 0 || (other.alpha === 255) !== (alpha === 255)) return;
      list.push((distance(other, red, green, blue, alpha) << 8) | otherIndex);
    });
    return (neighbourLists[index] = new Int32Array(list).sort());
  };
  let lastOpaque = points.findIndex(({ alpha }) => alpha === 255);
  let lastTranslucent = points.findIndex(({ alpha }) => alpha > 0 && alpha < 255);

  return (pixel) => {
    const red = pixel & 255;
    const green = (pixel >> 8) & 255;
    const blue = (pixel >> 16) & 255;
    const alpha = pixel >>> 24;
    let best = alpha === 255 ? lastOpaque : lastTranslucent;
    let bestDistance = distance(points[best], red, green, blue, alpha);
    let neighbours = neighbourLists[best] ?? listNeighbours(best);
    for (let i = 0, count = neighbours.length; i < count;) {
      const neighbour = neighbours[i++];
      if (neighbour >> 10 >= bestDistance) break;
      const otherDistance = distance(points[neighbour & 255], red, green, blue, alpha);
      if (otherDistance >= bestDistance) continue;
      best = neighbour & 255;
      bestDistance = otherDistance;
      neighbours = neighbourLists[best] ?? listNeighbours(best);
      i = 0;
    }
    return alpha === 255 ? (lastOpaque = best) : (lastTranslucent = best);
  };
}

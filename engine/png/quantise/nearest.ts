import { ALPHA_WEIGHT, BLUE_WEIGHT, GREEN_WEIGHT, type Point, RED_WEIGHT } from "./colour";

/** Gives the index of the palette's nearest colour to a premultiplied pixel that is not fully transparent. */
export type Search = (pixel: number) => number;

/** Five bits of red and of blue, and six of green. */
const START_CELLS = 2 ** 16;
/** About ten levels of grey. Most pixels lie within half of that from their colour; for others, the reach grows. */
const FIRST_REACH = 1024;

/** A palette colour. Objects, because Hermes reads a property several times as fast as a typed array. */
interface Site extends Point {
  readonly index: number;
  /** Those within `reach`, as a chain from the nearest. */
  neighbours: Neighbour | null;
  reach: number;
}

/** Its point is the step to it, weighted and doubled, so that one product tells whether a pixel is nearer to it. */
interface Neighbour extends Point {
  readonly site: Site;
  readonly distance: number;
  next: Neighbour | null;
}

/**
 * Opaque pixels get opaque colours, and translucent ones translucent colours. The search walks from the last answer for
 * a like pixel through its neighbours, nearest first; one more than twice as far as the pixel cannot be nearer to it
 * (Orchard, 1991). All distances are squared.
 */
export function searchIn(points: readonly Point[]): Search {
  // On Hermes, each use of an imported constant is a call.
  const [redWeight, greenWeight, blueWeight, alphaWeight] = [
    RED_WEIGHT,
    GREEN_WEIGHT,
    BLUE_WEIGHT,
    ALPHA_WEIGHT,
  ];
  const sites = points.map(({ red, green, blue, alpha }, index): Site => ({
    red,
    green,
    blue,
    alpha,
    index,
    neighbours: null,
    reach: 0,
  }));
  const opaque = sites.filter(({ alpha }) => alpha === 255);
  const translucent = sites.filter(({ alpha }) => alpha > 0 && alpha < 255);

  const linkNeighbours = (own: Site, reach: number): void => {
    const alike = own.alpha === 255 ? opaque : translucent;
    own.neighbours = null;
    own.reach = reach;
    for (let i = 0, count = alike.length; i < count; i++) {
      const site = alike[i];
      const red = site.red - own.red;
      const green = site.green - own.green;
      const blue = site.blue - own.blue;
      const alpha = site.alpha - own.alpha;
      const distance =
        redWeight * red * red +
        greenWeight * green * green +
        blueWeight * blue * blue +
        alphaWeight * alpha * alpha;
      if (distance >= reach || site === own) continue;
      let before: Neighbour | null = null;
      let next: Neighbour | null = own.neighbours;
      for (; next !== null && next.distance <= distance; next = next.next) before = next;
      const neighbour: Neighbour = {
        red: 2 * redWeight * red,
        green: 2 * greenWeight * green,
        blue: 2 * blueWeight * blue,
        alpha: 2 * alphaWeight * alpha,
        site,
        distance,
        next,
      };
      if (before) before.next = neighbour;
      else own.neighbours = neighbour;
    }
  };
  /** One more than the last answer for an opaque pixel in each cell. */
  const starts = new Uint16Array(START_CELLS);
  let [lastOpaque, lastTranslucent] = [opaque[0], translucent[0]];

  return function search(pixel) {
    const pixelRed = pixel & 255;
    const pixelGreen = (pixel >> 8) & 255;
    const pixelBlue = (pixel >> 16) & 255;
    const pixelAlpha = pixel >>> 24;
    const cell = (pixelRed >> 3) + (pixelGreen >> 2) * 32 + (pixelBlue >> 3) * 2048;
    const start = starts[cell];
    let best = pixelAlpha !== 255 ? lastTranslucent : start > 0 ? sites[start - 1] : lastOpaque;
    for (;;) {
      const red = pixelRed - best.red;
      const green = pixelGreen - best.green;
      const blue = pixelBlue - best.blue;
      const alpha = pixelAlpha - best.alpha;
      const reach =
        4 *
        (redWeight * red * red +
          greenWeight * green * green +
          blueWeight * blue * blue +
          alphaWeight * alpha * alpha);
      let near = best.neighbours;
      for (; near !== null && near.distance < reach; near = near.next) {
        if (near.red * red + near.green * green + near.blue * blue + near.alpha * alpha > near.distance)
          break;
      }
      if (near !== null && near.distance < reach) best = near.site;
      else if (reach > best.reach) linkNeighbours(best, Math.max(FIRST_REACH, 3 * best.reach));
      else break;
    }
    const { index } = best;
    if (pixelAlpha !== 255) lastTranslucent = best;
    else {
      lastOpaque = best;
      if (start !== index + 1) starts[cell] = index + 1;
    }
    return index;
  };
}

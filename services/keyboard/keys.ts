export type Direction = 1 | -1;

/** What the plain keys do. A key that is left out falls to whatever comes next. */
export interface Keys {
  /** ↑ and ↓. `isRepeat`: the key is held, or was pressed a moment ago. */
  vertical?(direction: Direction, isRepeat: boolean): void;
  /** ← and →. */
  horizontal?(direction: Direction): void;
  /** Page Up and Page Down. */
  page?(direction: Direction): void;
  /** Home and End. */
  edge?(direction: Direction): void;
  /** + and -. */
  zoom?(direction: Direction): void;
  /** Return and Space. */
  press?(): void;
  /** Delete. */
  remove?(): void;
  /** Escape, before it leaves a text field. */
  revert?(): void;
}

interface OfferedKeys {
  readonly current: Keys;
}

/** A screen's own use of a key goes before scrolling. */
const offers = { screen: new Set<OfferedKeys>(), scrolling: new Set<OfferedKeys>() };

export type KeysRank = keyof typeof offers;

/** Offers keys for the screen, sheet or dialog in front, until the returned function is called. */
export function offerKeys(keys: OfferedKeys, rank: KeysRank): () => void {
  offers[rank].add(keys);
  return () => offers[rank].delete(keys);
}

export function offeredKeys(): Keys[] {
  return [...offers.screen, ...offers.scrolling].map(({ current }) => current);
}

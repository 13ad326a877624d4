import {
  type Keys,
  KEYS_OF_ANY_ROLE,
  KEYS_OF_STREAMS,
  type Part,
  type Role,
  STANDARD_KEYS,
} from "./standardKeys";

const MAX_REMEMBERED = 4096;

/** What a dictionary of some kind may hold. */
export interface KeyList {
  readonly kind: Kind;
  readonly isStream: boolean;
  /** Each allowed key, with the kind of its value. */
  readonly keys: ReadonlyMap<string, Kind>;
  /** Where the keys are the author's, or of no known kind, every key is allowed: the kind of their values. */
  readonly others: Kind | undefined;
}

const remembered = new Map<string, Kind>();

/** All that a value is. Mostly that is one thing, but a file may point at the same object from two places. */
export class Kind {
  readonly parts: readonly Part[];
  private readonly lists: (KeyList | undefined)[] = [];

  private constructor(parts: readonly Part[]) {
    this.parts = parts;
  }

  static of(...parts: readonly Part[]): Kind {
    const name = parts.join();
    let kind = remembered.get(name);
    if (!kind) {
      kind = new Kind([...new Set(parts)]);
      // Only a freak file has so many mixtures. A single part is always the same object.
      if (parts.length < 2 || remembered.size < MAX_REMEMBERED) remembered.set(name, kind);
    }
    return kind;
  }

  /** Nothing but its own content can tell what it is. */
  get isUnknown(): boolean {
    return this.parts.length === 0;
  }

  has(part: Part): boolean {
    return this.parts.includes(part);
  }

  /** Gives this same kind where the other adds nothing. */
  with(other: Kind): Kind {
    if (other === this || other.parts.every((part) => this.has(part))) return this;
    return this.isUnknown ? other : Kind.of(...this.parts, ...other.parts);
  }

  /** One appearance may stand where a choice of them could. */
  ofStream(): Kind {
    if (!this.parts.some((part) => part[0] === "*")) return this;
    return Kind.of(...this.parts.flatMap((part) => (part[0] === "*" ? innerOf(part).parts : part)));
  }

  keyList(isStream: boolean): KeyList {
    return (this.lists[Number(isStream)] ??= newKeyList(this, isStream));
  }
}

export const UNKNOWN = Kind.of();

/** The kind of the values in a "*" dictionary or a "#" tree. */
function innerOf(part: Part): Kind {
  const role = part.slice(1) as Role | "any";
  return role === "any" ? UNKNOWN : Kind.of(role);
}

function newKeyList(kind: Kind, isStream: boolean): KeyList {
  const { parts } = kind;
  const named = parts.find((part) => part[0] === "*");
  const lists = parts.filter((part) => part[0] !== "*").map(keysOfPart);
  if (lists.length > 0 && !parts.includes("packetHolder")) lists.push(keysIn(KEYS_OF_ANY_ROLE));
  if (isStream) lists.push(keysIn(KEYS_OF_STREAMS));
  // The first list that has a key gives the kind of its value.
  const keys = new Map(lists.reverse().flatMap((list) => [...list]));
  return { kind, isStream, keys, others: named ? innerOf(named) : parts.length === 0 ? UNKNOWN : undefined };
}

function keysOfPart(part: Part): Map<string, Kind> {
  if (part[0] !== "#") return keysIn(STANDARD_KEYS[part as Role]);
  const inner = innerOf(part);
  return new Map([
    ["Kids", Kind.of(part)],
    ["Names", inner],
    ["Nums", inner],
    ["Limits", inner],
  ]);
}

function keysIn(keys: Keys): Map<string, Kind> {
  const kinds = new Map<string, Kind>();
  for (const [part, words] of Object.entries(keys)) {
    const kind = part === "plain" ? UNKNOWN : Kind.of(part as Part);
    for (const key of words.split(/\s+/)) kinds.set(key, kinds.get(key)?.with(kind) ?? kind);
  }
  return kinds;
}

let standardKeys: ReadonlySet<string> | undefined;

/** Whether any kind of dictionary has this key. */
export function isStandardKey(key: string): boolean {
  standardKeys ??= new Set(
    [KEYS_OF_STREAMS, ...Object.values(STANDARD_KEYS)].flatMap((keys) => [...keysIn(keys).keys()]),
  );
  return standardKeys.has(key);
}

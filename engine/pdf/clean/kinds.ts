import type { EntryTexts } from "./entries";
import { KEYS_OF_ANY_KIND, KEYS_OF_STREAMS, STANDARD_KEYS } from "./standardKeys";

/** A name in `STANDARD_KEYS`, in the notation described there. */
export type Kind = string;
/** Nothing but its own content can tell what it is. */
export const UNKNOWN: Kind = "";

export interface KeyList {
  /** Each allowed key, with the kind of its value. */
  readonly keys: ReadonlyMap<string, Kind>;
  /** Where the keys are the author's, or of no known kind, every key is allowed: the kind of their values. */
  readonly others: Kind | undefined;
}

const KINDS_OF_TYPES = new Map<string, Kind>(
  Object.entries({
    page: "Page Pages Template",
    annotation: "Annot",
    action: "Action",
    bookmark: "Outlines",
    structure: "StructTreeRoot StructElem MCR OBJR Namespace",
    font: "Font FontDescriptor Encoding CMap",
    drawing: "XObject Pattern",
    state: "ExtGState",
    layer: "OCG OCMD",
    file: "Filespec",
    attachment: "EmbeddedFile",
    signature: "Sig DocTimeStamp",
    thread: "Thread Bead",
    part: "DPart",
    catalog: "Catalog",
  }).flatMap(([kind, types]) => types.split(" ").map((type) => [`/${type}`, kind] as const)),
);
const LINK_SUBTYPE = /^\/(?:Link|FileAttachment|Screen|Movie|Sound|RichMedia|3D)$/;
/** Owners of attributes whose names come from another standard, or from the author (ISO 32000-2, table 376). */
const FOREIGN_OWNER = /^\/(?:XML|HTML|OEB|RTF|CSS|RDFa|ARIA|NSO|UserProperties)/;
/** Kinds that a dictionary has on top of the one that its place gives it. */
const MAX_KINDS = 4;

export function joined(first: Kind, second: Kind): Kind {
  if (first === second || second === UNKNOWN) return first;
  if (first === UNKNOWN) return second;
  return [...new Set(`${first}+${second}`.split("+"))].slice(0, MAX_KINDS).join("+");
}

export function includes(kind: Kind, part: Kind): boolean {
  return kind === part || (kind.includes("+") && kind.split("+").includes(part));
}

/**
 * What a dictionary is, from the kind that its place gives it and from what it says of itself. Where the two differ it
 * is both, since viewers go by the place and some files point at the wrong thing. `subtype` is resolved.
 */
export function kindOf(
  place: Kind,
  entries: EntryTexts,
  subtype: string | undefined,
  isStream: boolean,
): Kind {
  const given = isStream ? kindOfStreamAt(place) : place;
  if (given[0] === "*") return given;
  const type = entries.get("Type");
  // Illustrator marks content with a dictionary that has a packet's type and holds the packet.
  if (type === "/Metadata" && !isStream && (given === "properties" || given === UNKNOWN))
    return "packetHolder";
  if (given === "halftone" && entries.get("HalftoneType") === "5") return "*halftone";
  if (given === "attributes" && FOREIGN_OWNER.test(entries.get("O") ?? "")) return "*";
  const declared = (type && KINDS_OF_TYPES.get(type)) || kindOfSubtype(subtype, entries);
  const kind = joined(declared, given) || guessedKind(entries);
  return kind.includes("annotation") ? kind.replace("annotation", kindOfAnnotation(subtype, entries)) : kind;
}

/** One appearance may stand where a choice of them could. */
export function kindOfStreamAt(place: Kind): Kind {
  return place.replace(/\*/g, "");
}

function kindOfSubtype(subtype: string | undefined, entries: EntryTexts): Kind {
  if (subtype === "/Image" || subtype === "/Form") return "drawing";
  return subtype && entries.has("Rect") ? "annotation" : UNKNOWN;
}

/** For what may lack a type, and be reached first by a reference that only points back at it. */
function guessedKind(entries: EntryTexts): Kind {
  const has = (key: string): boolean => entries.has(key);
  if (has("ByteRange") && has("Contents")) return "signature";
  if (has("FT") || (has("T") && !has("S") && (has("Kids") || has("Parent")))) return "annotation";
  if (entries.get("S")?.[0] === "/" && has("P")) return "structure";
  if (has("Title") && has("Parent")) return "bookmark";
  if (has("MediaBox") || (has("Parent") && has("Contents"))) return "page";
  return has("EF") ? "file" : UNKNOWN;
}

function kindOfAnnotation(subtype: string | undefined, entries: EntryTexts): Kind {
  if (!subtype || subtype === "/Widget" || entries.has("FT")) return "field";
  return LINK_SUBTYPE.test(subtype) ? "link" : "comment";
}

const lists = new Map<string, KeyList>();

export function keyListOf(kind: Kind, isStream: boolean): KeyList {
  const name = isStream ? `${kind}+stream` : kind;
  let list = lists.get(name);
  if (!list) lists.set(name, (list = newKeyList(kind, isStream)));
  return list;
}

function newKeyList(kind: Kind, isStream: boolean): KeyList {
  const parts = kind === "annotation" ? ["field"] : kind.split("+");
  const named = parts.find((part) => part[0] === "*");
  const definitions = parts.flatMap((part) =>
    part[0] === "#"
      ? `Kids=${part} Names=${part.slice(1)} Nums=${part.slice(1)} Limits`
      : (STANDARD_KEYS[part] ?? []),
  );
  const isOpen = named !== undefined || (definitions.length === 0 && kind !== "packetHolder");
  if (definitions.length > 0) definitions.push(KEYS_OF_ANY_KIND);
  if (isStream) definitions.push(KEYS_OF_STREAMS);
  // The first definition of a key counts.
  const keys = new Map(definitions.flatMap(keysIn).reverse());
  return { keys, others: isOpen ? (named?.slice(1) ?? UNKNOWN) : undefined };
}

function keysIn(definition: string): [string, Kind][] {
  const words = definition.match(/\S+/g) ?? [];
  const plainKind = words[0]?.[0] === ">" ? words[0].slice(1) : UNKNOWN;
  return words
    .filter((word) => word[0] !== ">")
    .map((word) => {
      const [key, kind = plainKind] = word.split("=");
      return [key, kind];
    });
}

let standardKeys: ReadonlySet<string> | undefined;

/** Whether any kind of dictionary has this key. */
export function isStandardKey(key: string): boolean {
  standardKeys ??= new Set(
    [KEYS_OF_STREAMS, ...Object.values(STANDARD_KEYS)].flatMap((each) =>
      keysIn(each ?? "").map(([name]) => name),
    ),
  );
  return standardKeys.has(key);
}

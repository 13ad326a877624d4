import { type EntryTexts, plainName } from "../unparsed/entries";
import { Kind, UNKNOWN } from "./kinds";
import type { Role } from "./standardKeys";

const TYPES: { readonly [role in Role]?: string } = {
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
};
const KINDS_OF_TYPES = new Map<string, Kind>(
  Object.entries(TYPES).flatMap(([role, types]) =>
    types.split(" ").map((type) => [`/${type}`, Kind.of(role as Role)] as const),
  ),
);
const [ANNOTATION, DRAWING] = [Kind.of("annotation"), Kind.of("drawing")];
const LINK_SUBTYPES = ["/Link", "/FileAttachment", "/Screen", "/Movie", "/Sound", "/RichMedia", "/3D"];
/** Owners of attributes whose names come from another standard, or from the author (ISO 32000-2, table 376). */
const FOREIGN_OWNERS = ["/XML", "/HTML", "/OEB", "/RTF", "/CSS", "/RDFa", "/ARIA", "/NSO", "/UserProperties"];

export interface Dictionary {
  readonly entries: EntryTexts;
  /** Resolved, with its slash; empty where there is none. */
  readonly subtype: string;
  readonly isStream: boolean;
}

/**
 * What a dictionary is, from the kind that its place gives it and from what it says of itself. Where the two differ it
 * is both, since viewers go by the place and some files point at the wrong thing.
 */
export function identify(place: Kind, { entries, subtype, isStream }: Dictionary): Kind {
  const given = isStream ? place.ofStream() : place;
  const [part] = given.parts.length === 1 ? given.parts : [];
  const shape = !isStream && subtype[0] === "/" && entries.has("Rect") ? ANNOTATION : UNKNOWN;
  // Among the author's names, /Type is one like any other.
  if (part?.[0] === "*") return given.with(shape);
  const type = plainName(entries.get("Type"));
  // Illustrator marks content with a dictionary that has a packet's type and holds the packet.
  if (type === "/Metadata" && !isStream && (part === "properties" || given.isUnknown))
    return Kind.of("packetHolder");
  if (part === "halftone" && entries.get("HalftoneType") === "5") return Kind.of("*halftone");
  if (part === "attributes" && FOREIGN_OWNERS.some((owner) => entries.get("O")?.startsWith(owner)))
    return Kind.of("*any");
  const declared =
    KINDS_OF_TYPES.get(type) ?? (subtype === "/Image" || subtype === "/Form" ? DRAWING : UNKNOWN);
  const kind = declared.with(shape).with(given);
  return kind.isUnknown ? guessed(entries) : kind;
}

/** Tells fields, links and comments apart, which only their own entries can. */
export function refined(kind: Kind, { entries, subtype }: Dictionary): Kind {
  if (!kind.has("annotation")) return kind;
  const roles: Role[] = [];
  if (!subtype || subtype === "/Widget" || entries.has("FT")) roles.push("field");
  else roles.push(LINK_SUBTYPES.includes(subtype) ? "link" : "comment");
  if (subtype === "/Text" && (entries.has("State") || entries.has("StateModel"))) roles.push("reviewState");
  return Kind.of(...kind.parts.flatMap((part) => (part === "annotation" ? roles : part)));
}

/** For what may lack a type, and be reached first by a reference that only points back at it. */
function guessed(entries: EntryTexts): Kind {
  const has = (key: string): boolean => entries.has(key);
  if (has("ByteRange") && has("Contents")) return Kind.of("signature");
  if (has("FT") || (has("T") && !has("S") && (has("Kids") || has("Parent")))) return ANNOTATION;
  if (entries.get("S")?.[0] === "/" && has("P")) return Kind.of("structure");
  if (has("Title") && has("Parent")) return Kind.of("bookmark");
  if (has("MediaBox") || (has("Parent") && has("Contents"))) return Kind.of("page");
  return has("EF") ? Kind.of("file") : UNKNOWN;
}

import { nameOf } from "../objects";

/** A dictionary's values as they are written, by their keys. */
export type EntryTexts = ReadonlyMap<string, string>;

export function isDictText(text: string): boolean {
  return text[0] === "<" && text[1] === "<";
}

export function isStringText(text: string): boolean {
  return text[0] === "(" || (text[0] === "<" && text[1] !== "<");
}

export function isReference(text: string): boolean {
  return text[text.length - 1] === "R" && text[0] >= "0" && text[0] <= "9";
}

/** The number of the object that a value refers to, or 0. */
export function numberOf(text: string | undefined): number {
  return text !== undefined && isReference(text) ? parseInt(text, 10) : 0;
}

/** A name with no needless escape, so that it can be compared. Any other value is given back. */
export function plainName(text = ""): string {
  return text[0] === "/" && text.includes("#") ? nameOf(text.slice(1)).asString() : text;
}

/** A name's bytes, one character each. */
export function withoutEscapes(name: string): string {
  if (!name.includes("#")) return name;
  return name.replace(/#([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

export function dictText(entries: EntryTexts): string {
  let text = "<<";
  for (const [key, value] of entries)
    text += "/([<".includes(value[0]) ? `/${key}${value}` : `/${key} ${value}`;
  return `${text}>>`;
}

export function arrayText(items: readonly string[]): string {
  return `[${items.join(" ")}]`;
}

/** A native search, so a cheap way to pass over most objects. It decides nothing: a match may lie in a string. */
export function includesAny(text: string, parts: readonly string[]): boolean {
  for (let at = 0; at < parts.length; at++) if (text.includes(parts[at])) return true;
  return false;
}

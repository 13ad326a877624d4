import type { Job } from "../../job";
import { nameOf } from "../objects";
import { STEPS_PER_LOOK } from "../read/syntax/scan";
import { after, forEachInTurn, type Later } from "./later";

/** A dictionary's values as they are written, by their keys. */
export type EntryTexts = Map<string, string>;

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

/** As in viewers, a later key replaces an earlier one, and what is no name in a key's place is passed over. */
export function entriesOf(values: readonly string[], job: Job): Later<EntryTexts> {
  const entries: EntryTexts = new Map();
  let next = 0;
  const addSome = (): void => {
    for (const end = Math.min(next + STEPS_PER_LOOK, values.length - 1); next < end; next++) {
      if (values[next][0] === "/") entries.set(plainName(values[next]).slice(1), values[++next]);
    }
  };
  return after(forEachInTurn(job, Math.ceil(values.length / STEPS_PER_LOOK), addSome), () => entries);
}

/** Whether something that is no name stands in a key's place. Viewers then pair the rest in their own ways. */
export function hasStrayToken(values: readonly string[]): boolean {
  return values.some((value, at) => at % 2 === 0 && value[0] !== "/");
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

import { hasText, latin1, readUint } from "../../bytes/fields";

export const HEADER_BYTES = 128;
export const TAG_ENTRY_BYTES = 12;
const SIGNATURE_AT = 36;
/** As in Little CMS, which takes no profile with more. */
const MAX_TAGS = 100;

export interface Tag {
  readonly name: string;
  readonly offset: number;
  /** Empty where the entry points outside the profile. */
  readonly body: Uint8Array;
}

export function isProfile(bytes: Uint8Array): boolean {
  return hasText(bytes, "acsp", SIGNATURE_AT);
}

/** The tag table (ICC.1, 7.3), as far as it can be read. */
export function tagsOf(profile: Uint8Array): Tag[] {
  const tableAt = HEADER_BYTES + 4;
  const room = Math.floor((profile.length - tableAt) / TAG_ENTRY_BYTES);
  const count = Math.min(readUint(profile, HEADER_BYTES, 4), room, MAX_TAGS);
  return Array.from({ length: count }, (_, index): Tag => {
    const at = tableAt + index * TAG_ENTRY_BYTES;
    const offset = readUint(profile, at + 4, 4);
    const end = offset + readUint(profile, at + 8, 4);
    return {
      name: latin1(profile, at, at + 4),
      offset,
      body: profile.subarray(offset, end > profile.length ? 0 : end),
    };
  });
}

export function bodyOf(tags: readonly Tag[], name: string): Uint8Array {
  return tags.find((tag) => tag.name === name)?.body ?? new Uint8Array(0);
}

/**
 * Primaries, curves, tables, white and black, and what else a colour engine reads (ICC.1, 9.2). "aarg" and its like are
 * Apple's exact forms of the curves, "hdgm" and "HAGC" its HDR curves, and "arts" is Argyll's adaptation.
 */
export const COLOUR_TAG =
  /^(?:[rgb]XYZ|[rgbk]TRC|[AD]2B\d|B2[AD]\d|wtpt|bkpt|chad|chrm|cicp|lumi|gamt|clr[ot]|clot|ncl2|rig[02]|ciis|aa[rgb]g|hdgm|HAGC|arts)$/;

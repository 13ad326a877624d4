import { latin1, latin1Bytes } from "../bytes/fields";
import { memorySource } from "../bytes/sources";
import { emptyReport } from "../format";
import type { Job } from "../job";
import { classifyXmp, LOCATION_NAME } from "./xmp";

/** Only an editing history makes a packet longer. */
const LONGEST_EDITED_BYTES = 4 * 1024 * 1024;
/** What comes with a position. */
const PART_OF_LOCATION = /^(?:GPS|Gps)|Altitude$/;
/** The start of an element, or an attribute with its value. */
const PROPERTY =
  /<([\w.-]{1,64}:([\w.-]{1,64}))|\s[\w.-]{1,64}:([\w.-]{1,64})\s{0,8}=\s{0,8}(?:"[^"<]*"|'[^'<]*')/g;

/**
 * A packet without its position and place names, and otherwise byte for byte. Gives the same array where it has none,
 * and null where they cannot be taken out, as from UTF-16.
 */
export async function withoutLocation(packet: Uint8Array, job: Job): Promise<Uint8Array | null> {
  if (!(await hasLocation(packet, job))) return packet;
  if (packet.length > LONGEST_EDITED_BYTES) return null;
  const text = latin1(packet);
  const properties = new RegExp(PROPERTY);
  let kept = "";
  let keptUpTo = 0;
  for (let match = properties.exec(text); match; match = properties.exec(text)) {
    if (job.isDue()) await job.checkpoint();
    const [written, element, elementName, attributeName] = match;
    const name = elementName ?? attributeName;
    if (written.trim().startsWith("xmlns:") || !(LOCATION_NAME.test(name) || PART_OF_LOCATION.test(name)))
      continue;
    const end = element ? elementEnd(text, element, match.index) : properties.lastIndex;
    if (end === 0) return null;
    kept += text.slice(keptUpTo, match.index);
    keptUpTo = properties.lastIndex = end;
  }
  const edited = latin1Bytes(kept + text.slice(keptUpTo));
  return (await hasLocation(edited, job)) ? null : edited;
}

/** Zero where it has no end. */
function elementEnd(text: string, element: string, start: number): number {
  const tagEnd = text.indexOf(">", start) + 1;
  if (text[tagEnd - 2] === "/") return tagEnd;
  const closing = text.indexOf(`</${element}>`, tagEnd);
  return closing < 0 ? 0 : closing + `</${element}>`.length;
}

async function hasLocation(packet: Uint8Array, job: Job): Promise<boolean> {
  const report = emptyReport();
  await classifyXmp(memorySource(packet), report, job);
  return report.categories.has("location");
}

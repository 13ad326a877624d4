import { readUint } from "../bytes/fields";
import type { Job } from "../job";
import { Refusal } from "../outcomes";
import type { Source } from "../ports";
import { type Item, propertyOf, targetsOf } from "./model";
import { readItem, sizeOf } from "./parse";

const NAL_LENGTH_SIZE_AT = 21;

/**
 * Refuses pictures that no decoder could draw: a grid that lacks tiles, or a tile that does not start with a NAL
 * unit, as where an unfinished download left zeros.
 */
export async function verifyPictures(file: Source, drawn: ReadonlySet<Item>, job: Job): Promise<void> {
  for (const item of drawn) {
    if (job.isDue()) await job.checkpoint();
    if (item.isOutOfReach) continue;
    if (!isWhole(item, await readItem(file, item, 4))) throw new Refusal("damaged", `item ${item.id}`);
  }
}

function isWhole(item: Item, head: Uint8Array): boolean {
  if (item.type === "grid") return (head[2] + 1) * (head[3] + 1) === targetsOf(item, "dimg").length;
  if (item.type !== "hvc1") return true;
  const hvcC = propertyOf(item, "hvcC");
  if (!hvcC) return false;
  const lengthBytes = (hvcC[NAL_LENGTH_SIZE_AT] & 3) + 1;
  const nalBytes = readUint(head, 0, lengthBytes);
  return nalBytes > 0 && lengthBytes + nalBytes <= sizeOf(item);
}

import { hasText, readUint } from "../bytes/fields";
import type { Box } from "./boxes";
import { type Heif, type Item, targetsOf } from "./model";

/** PQ and HLG (ITU-T H.273, table 3). */
const HDR_TRANSFERS = [16, 18];

export interface Colour {
  readonly profile: Uint8Array | null;
  /** An H.273 code; NaN where the file gives none. */
  readonly primaries: number;
  readonly isHdr: boolean;
}

export function profileIn({ type, body }: Box): Uint8Array | null {
  const isProfile = type === "colr" && body.length > 4 && (hasText(body, "prof") || hasText(body, "rICC"));
  return isProfile ? body.subarray(4) : null;
}

/** The primary picture's colr boxes. Phones often put them only on its tiles. */
export function colourOf({ primary, items }: Heif): Colour {
  const sourceOf = (item?: Item): Item | undefined => item && items.get(targetsOf(item, "dimg")[0]);
  const boxes = [primary, sourceOf(primary), sourceOf(sourceOf(primary))]
    .flatMap((item) => item?.associations ?? [])
    .flatMap(({ property }) => (property.type === "colr" ? [property] : []));
  const nclx = boxes.find(({ body }) => hasText(body, "nclx"))?.body ?? new Uint8Array(0);
  return {
    profile: boxes.map(profileIn).find(Boolean) ?? null,
    primaries: readUint(nclx, 4, 2),
    isHdr: HDR_TRANSFERS.includes(readUint(nclx, 6, 2)),
  };
}

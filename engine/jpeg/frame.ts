import { readUint } from "../bytes/fields";
import { Refusal } from "../outcomes";
import { MARKER } from "./markers";

const MAX_SAMPLING = 4;

export interface FrameComponent {
  readonly id: number;
  /** Sampling factors: blocks across and down in one MCU. */
  readonly across: number;
  readonly down: number;
  readonly quantTable: number;
}

export interface Frame {
  /** As stored, before orientation. The height is zero where a later segment gives it. */
  readonly width: number;
  readonly height: number;
  /** Bits a sample. */
  readonly precision: number;
  readonly coding: "sequential" | "progressive" | "other";
  readonly components: readonly FrameComponent[];
}

export function readFrame(marker: number, payload: Uint8Array): Frame {
  const count = payload[5];
  const width = readUint(payload, 3, 2);
  if (!(count > 0 && width > 0 && payload.length === 6 + 3 * count))
    throw new Refusal("damaged", "bad frame");
  const components = Array.from({ length: count }, (_, index): FrameComponent => {
    const [id, sampling, quantTable] = payload.subarray(6 + 3 * index);
    return { id, across: sampling >> 4, down: sampling & 15, quantTable };
  });
  if (components.some(({ across, down }) => across * down === 0 || Math.max(across, down) > MAX_SAMPLING)) {
    throw new Refusal("damaged", "bad sampling factors");
  }
  const coding =
    marker <= MARKER.extended ? "sequential" : marker === MARKER.progressive ? "progressive" : "other";
  return { width, height: readUint(payload, 1, 2), precision: payload[0], coding, components };
}

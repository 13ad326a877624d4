import type { Codec } from "../ports";

const lastCalls = new WeakMap<Codec, Promise<unknown>>();

/** A call can hold 100 MB of pixels, so a codec takes one at a time, also where one was abandoned. */
export function inTurn(codec: Codec, call: () => Promise<void>): Promise<void> {
  const turn = (lastCalls.get(codec) ?? Promise.resolve()).then(call);
  lastCalls.set(
    codec,
    turn.catch(() => undefined),
  );
  return turn;
}

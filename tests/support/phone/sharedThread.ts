import { later, state } from "./state";

/**
 * Expo runs the asynchronous calls of all modules on one thread, unless they name another. A call that blocks it,
 * until `blocking` settles, holds up every later one.
 */
export function onSharedThread(work, blocking = undefined) {
  const turn = state.sharedThread.then(() => blocking);
  state.sharedThread = turn;
  return turn.then(() => later(work));
}

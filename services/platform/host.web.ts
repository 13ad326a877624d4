import type { AppHost } from "./types";
import { codec } from "./web/codec";
import { files } from "./web/files";
import { loadLibraries } from "./web/libraries";
import { zlib } from "./web/zlib";

const channel = new MessageChannel();
const paused: (() => void)[] = [];
channel.port1.onmessage = () => paused.shift()?.();

/** A message is a real task, like a timer, but is neither held to 4 ms nor slowed in a hidden tab. */
function pause(): Promise<void> {
  return new Promise((resolve) => {
    paused.push(resolve);
    channel.port2.postMessage(null);
  });
}

// Fetched now, so that the page goes on working offline. A failure is retried at the first use.
loadLibraries().catch(() => undefined);

export const host: AppHost = {
  files,
  codec,
  zlib,
  pause,
  // The browser's adapters make no copy outside the sandbox.
  sweepStrayCopies: async () => undefined,
};

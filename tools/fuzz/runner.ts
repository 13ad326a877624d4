import { type ChildProcess, fork } from "node:child_process";

import { trial, type Verdict } from "./cases";

/** Far above the few hundredths of a second that a case takes, so that a busy machine raises no alarm. */
const HANG_MS = 10_000;
const MAX_HEAP_MB = 512;

/** Answers each file that the parent sends. */
export function serveTrials(): void {
  process.on("message", async (bytes: Uint8Array) => process.send?.(await trial(Buffer.from(bytes))));
}

/** Runs trials in a process of their own, which is replaced when one hangs or crashes it. */
export class Runner {
  private child: ChildProcess | null = null;

  run(bytes: Uint8Array): Promise<Verdict> {
    const child = (this.child ??= fork(__filename, {
      serialization: "advanced",
      // The independent readers print why they refuse a file.
      stdio: "ignore",
      execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MB}`],
    }));
    return new Promise((resolve) => {
      const settle = (verdict: Verdict): void => {
        clearTimeout(timer);
        child.removeAllListeners("message").removeAllListeners("exit");
        resolve(verdict);
      };
      const giveUp = (fault: string): void => {
        settle({ endings: [], faults: [fault], differences: [] });
        this.stop();
      };
      const timer = setTimeout(giveUp, HANG_MS, "hangs");
      child.on("message", settle).on("exit", () => giveUp("crashes the process"));
      child.send(bytes);
    });
  }

  stop(): void {
    this.child?.kill("SIGKILL");
    this.child = null;
  }
}

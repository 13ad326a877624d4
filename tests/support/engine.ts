import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { CancelFlag } from "@/engine/cancelFlag";
import { withJob } from "@/engine/job";
import { placeFor } from "@/tools/node/files";
import { nodeHost } from "@/tools/node/host";
import { runFiles } from "@/tools/node/runFiles";

/** Runs `work` on the Node adapters in a sandbox of its own. `adapt` swaps in stand-ins for parts of the host. */
export async function inSandbox(work, adapt = (host, _sandbox) => host) {
  const sandbox = fs.mkdtempSync(join(tmpdir(), "compressor-test-"));
  try {
    return await work(adapt(nodeHost(sandbox), sandbox), sandbox);
  } finally {
    fs.rmSync(sandbox, { recursive: true, force: true });
  }
}

export function inJob(work) {
  return inSandbox((host) => withJob(host, {}, work));
}

export function originalOf(sandbox, bytes, name = "input") {
  return {
    name,
    uri: name,
    copyTo: async (path) => fs.writeFileSync(placeFor(sandbox, path), bytes),
    release: async () => undefined,
  };
}

export function requestFor(mode, options = {}) {
  return {
    mode,
    profile: mode === "compress" ? "balanced" : null,
    targetBytes: null,
    cancel: new CancelFlag(),
    signedConfirmed: true,
    onBug: (error) => {
      throw error;
    },
    ...options,
  };
}

/** Takes one file through import and the batch runner. Gives its row, with the result's bytes as `output`. */
function processBytes(mode, bytes, { name, adapt, ...options } = {}) {
  return inSandbox(async (host, sandbox) => {
    const [item] = await runFiles(host, [originalOf(sandbox, bytes, name)], requestFor(mode, options));
    const present = item.findings.filter((finding) => finding.present).map((finding) => finding.category);
    return { ...item, present, output: item.outUri && fs.readFileSync(join(sandbox, item.outUri)) };
  }, adapt);
}

export const compress = (bytes, options = {}) => processBytes("compress", bytes, options);
export const clean = (bytes, options = {}) => processBytes("clean", bytes, options);

import * as fs from "node:fs";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";

import { kindOfResult } from "@/engine/batch/kinds";
import { type FileItem, hasResult, type Mode } from "@/engine/batch/model";
import { resultName } from "@/engine/batch/resultName";
import { CancelFlag } from "@/engine/cancelFlag";
import { parseTargetMb, PROFILE_IDS } from "@/engine/profiles";

import { nodeOriginal } from "../node/files";
import { nodeHost } from "../node/host";
import { runFiles } from "../node/runFiles";

const USAGE =
  "npm run -s batch -- compress|clean --out DIR [--profile high|balanced|small] [--target-mb N]" +
  " [--confirm-signed] [--jitless] FILE...";

/** npm runs scripts from the project's root, but paths are typed from where the person stands. */
const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? ".", path);

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      out: { type: "string" },
      profile: { type: "string", default: "balanced" },
      "target-mb": { type: "string", default: "" },
      "confirm-signed": { type: "boolean", default: false },
    },
  });
  const [mode, ...inputs] = positionals;
  const profile = PROFILE_IDS.find((id) => id === values.profile);
  const targetBytes = parseTargetMb(values["target-mb"]);
  if (mode !== "compress" && mode !== "clean") throw new Error("The mode must be compress or clean.");
  if (!values.out || inputs.length === 0) throw new Error("Give --out and at least one file.");
  if (!profile) throw new Error(`There is no profile "${values.profile}".`);
  if (targetBytes === undefined) throw new Error("--target-mb takes a size above zero, such as 1.5.");

  const out = fromCaller(values.out);
  fs.mkdirSync(out, { recursive: true });
  const sandbox = fs.mkdtempSync(join(out, ".sandbox-"));
  // At exit, so that it also takes the late file of a codec call that Ctrl-C abandoned.
  process.on("exit", () => fs.rmSync(sandbox, { recursive: true, force: true }));
  const cancel = new CancelFlag();
  process.on("SIGINT", () => cancel.raise());

  const originals = inputs.map((input) => nodeOriginal(sandbox, fromCaller(input)));
  const imagesKept = new Map<string, Record<string, number>>();
  let kept: Record<string, number> = {};
  const items = await runFiles(nodeHost(sandbox), originals, {
    mode,
    profile: mode === "compress" ? profile : null,
    targetBytes,
    cancel,
    signedConfirmed: values["confirm-signed"],
    onBug: console.error,
    // PDFs are worked on one at a time, so these belong to the row that began last.
    onItem: ({ id, status }) => void (status === "processing" && imagesKept.set(id, (kept = {}))),
    onImageKept: (reason, bytes) => void (kept[reason] = (kept[reason] ?? 0) + bytes),
  });
  for (const item of items) {
    console.log(
      JSON.stringify({ ...deliver(item, mode, sandbox, out), imagesKept: imagesKept.get(item.id) ?? {} }),
    );
  }
  if (cancel.isRaised) process.exitCode = 130;
}

/** Moves a result out of the sandbox, under a name that overwrites nothing. */
function deliver(item: FileItem, mode: Mode, sandbox: string, out: string): FileItem {
  if (!hasResult(item)) return { ...item, workingCopyUri: null };
  const outUri = join(out, resultName(item.name, mode, kindOfResult(item.outUri), fs.readdirSync(out)));
  fs.renameSync(join(sandbox, item.outUri), outUri);
  return { ...item, workingCopyUri: null, outUri };
}

main().catch((error: Error) => {
  console.error(`${error.message}\nUsage: ${USAGE}`);
  process.exitCode = 2;
});

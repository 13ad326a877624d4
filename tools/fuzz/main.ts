import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { mutants } from "./cases";
import { Runner, serveTrials } from "./runner";

const USAGE = "npm run fuzz -- [--cases N] [--seed S]";
/** One fault can be met thousands of times. */
const REPRODUCERS_PER_FIND = 3;

function count(tally: Map<string, number>, key: string): number {
  const next = (tally.get(key) ?? 0) + 1;
  tally.set(key, next);
  return next;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { cases: { type: "string", default: "10000" }, seed: { type: "string", default: "1" } },
  });
  const [cases, seed] = [Number(values.cases), Number(values.seed)];
  if (!(Number.isInteger(cases) && cases > 0 && Number.isInteger(seed))) {
    throw new Error("--cases and --seed take whole numbers.");
  }

  const mutantOf = await mutants();
  const runner = new Runner();
  const [endings, finds] = [new Map<string, number>(), new Map<string, number>()];
  let folder: string | undefined;
  let isStopped = false;
  process.on("SIGINT", () => (isStopped = true));
  let [index, faultCount] = [0, 0];
  for (; index < cases; index++) {
    const { family, bytes } = mutantOf(seed, index);
    const verdict = await runner.run(bytes);
    if (isStopped) break;
    for (const ending of verdict.endings) count(endings, `${family} ${ending}`);
    faultCount += verdict.faults.length;
    for (const find of [...verdict.faults, ...verdict.differences]) {
      // An error is known by its message and the place that threw it.
      if (count(finds, `${family}: ${find.split("\n", 2).join(" ")}`) > REPRODUCERS_PER_FIND) continue;
      folder ??= fs.mkdtempSync(join(tmpdir(), "compressor-fuzz-"));
      const path = join(folder, `${seed}-${index}.${family}`);
      fs.writeFileSync(path, bytes);
      console.log(`${path}: ${find}`);
    }
  }
  runner.stop();

  for (const [line, times] of [...[...endings].sort(), ...finds])
    console.log(String(times).padStart(7), line);
  console.log(`${index} cases of seed ${seed}, each in both modes: ${faultCount} faults`);
  if (faultCount > 0) process.exitCode = 1;
}

if (process.send) serveTrials();
else {
  main().catch((error: Error) => {
    console.error(`${error.message}\nUsage: ${USAGE}`);
    process.exitCode = 2;
  });
}

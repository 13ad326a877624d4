import { spawnSync } from "node:child_process";

/** Runs a program from PATH, or the one named by a variable such as SWIFT_FRONTEND. Gives whether it succeeded. */
export function succeeds(program: string, words: readonly string[]): boolean {
  const variable = program.toUpperCase().replace("-", "_");
  const command = process.env[variable] ?? program;
  const { error, status } = spawnSync(command, words, { stdio: "inherit" });
  if (error)
    console.error(`Cannot run ${command}. Put it on PATH or set ${variable}; docs/building.md says how.`);
  return status === 0;
}

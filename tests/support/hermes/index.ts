import { execFileSync } from "node:child_process";
import * as fs from "node:fs";
import { join } from "node:path";

import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";

import { codecAnswer } from "../codecAnswer";
import { inSandbox } from "../engine";
import { runEngine } from "./program";

const FOLDERS = { linux: "linux64-bin", darwin: "osx-bin", win32: "win64-bin" };
const HERMES = join(
  require.resolve("hermes-engine-cli/package.json"),
  "..",
  FOLDERS[process.platform],
  "hermes",
);

/** The package has x86 programs only, which macOS translates and Linux does not. */
export const canRunHermes = process.arch === "x64" || process.platform !== "linux";

/** With the app's own Babel preset, in its profile for this older Hermes. */
function bundle() {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, "program.ts")],
    bundle: true,
    write: false,
    format: "iife",
    globalName: "program",
    target: "es2020",
    platform: "neutral",
    mainFields: ["main"],
    conditions: ["browser"],
    external: ["node:crypto"],
  });
  const options = { unstable_transformProfile: "hermes-v0", enableBabelRuntime: false };
  return transformSync(outputFiles[0].text, {
    filename: "engine.js",
    sourceType: "script",
    configFile: false,
    presets: [["babel-preset-expo", options]],
    caller: { name: "test", platform: "ios", supportsStaticESM: true },
  }).code;
}

/** Gives `runEngine`'s outcomes on Node, with what the codec answered. */
export async function runOnNode(files) {
  const answers = [];
  const outcomes = await runEngine(files, async (conversion, bytes) => {
    const answer = await codecAnswer(conversion, bytes).catch(() => null);
    answers.push(answer && answer.toString("latin1"));
    return answers.at(-1) ?? Promise.reject(new Error("no answer"));
  });
  return { outcomes, answers };
}

let engine;

/** Hermes has no codec, so it is given Node's answers in turn. */
export function runOnHermes(files, answers) {
  const script = `
    var ids = 0;
    var require = () => ({ randomUUID: () => String(++ids) });
    ${(engine ??= bundle())}
    var answers = ${JSON.stringify(answers)};
    program.runEngine(${JSON.stringify(files)}, () => answers.shift() || Promise.reject(new Error("no answer")))
      .then((outcomes) => print(JSON.stringify(outcomes)), (error) => print(JSON.stringify(error.stack)));`;
  return inSandbox((_, sandbox) => {
    fs.writeFileSync(join(sandbox, "script.js"), script);
    // This version's optimiser gives a catch block the old value of a variable that a closure has set.
    const words = ["-w", "-O0", join(sandbox, "script.js")];
    return JSON.parse(execFileSync(HERMES, words, { maxBuffer: Infinity }));
  });
}

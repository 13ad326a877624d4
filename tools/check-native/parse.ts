import * as fs from "node:fs";
import { join } from "node:path";

import { succeeds } from "./programs";

interface Parser {
  readonly extension: string;
  readonly program: string;
  readonly options: (scratch: string) => string[];
}

/** With the style rules off, ktlint reports only what does not parse. It needs one rule to run at all. */
function ktlintOptions(scratch: string): string[] {
  const config = join(scratch, ".editorconfig");
  fs.writeFileSync(config, "[*]\nktlint_standard = disabled\nktlint_standard_no-empty-file = enabled\n");
  return [`--editorconfig=${config}`, "--log-level=error"];
}

const PARSERS: readonly Parser[] = [
  { extension: ".swift", program: "swift-frontend", options: () => ["-frontend", "-parse"] },
  { extension: ".kt", program: "ktlint", options: ktlintOptions },
  {
    extension: ".java",
    program: "javac",
    options: () => ["-proc:none", "-XDshould-stop.ifError=PARSE", "-XDshould-stop.ifNoError=PARSE"],
  },
];

function sourceFiles(): string[] {
  const ours = fs
    .readdirSync("modules", { recursive: true, encoding: "utf8" })
    .map((path) => join("modules", path));
  const patches = fs.readdirSync("patches").map((name) => fs.readFileSync(join("patches", name), "utf8"));
  const patched = [...patches.join("\n").matchAll(/^\+\+\+ b\/(.+)$/gm)].map((match) => match[1]);
  return [...ours.filter((path) => !path.includes("/build/")), ...patched];
}

/** A copy that parses alone: the share extension is a template, whose `<HIDEVIEW>` is filled in by prebuild. */
function copyForParsing(path: string, scratch: string): string {
  const copy = join(scratch, path.replaceAll("/", "__"));
  fs.writeFileSync(copy, fs.readFileSync(path, "utf8").replace("<HIDEVIEW>", "true"));
  return copy;
}

function parsesAll({ extension, program, options }: Parser, scratch: string): boolean {
  const files = sourceFiles().filter((path) => path.endsWith(extension));
  const copies = files.map((path) => copyForParsing(path, scratch));
  const parses = succeeds(program, [...options(scratch), ...copies]);
  console.log(`${files.length} ${extension} files: ${parses ? "all parse" : "FAILED"}`);
  return parses;
}

/** Patched packages included. This checks syntax only, never a type or a platform call. */
export function allSourcesParse(scratch: string): boolean {
  return !PARSERS.map((parser) => parsesAll(parser, scratch)).includes(false);
}

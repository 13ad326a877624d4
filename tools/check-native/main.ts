// Parses the project's Swift and Kotlin, patched packages included. It checks syntax only, never a platform call.
import { spawnSync } from "node:child_process";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

interface Parser {
  readonly extension: string;
  readonly variable: string;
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
  {
    extension: ".swift",
    variable: "SWIFT_FRONTEND",
    program: "swift-frontend",
    options: () => ["-frontend", "-parse"],
  },
  { extension: ".kt", variable: "KTLINT", program: "ktlint", options: ktlintOptions },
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

function parsesAll({ extension, variable, program, options }: Parser, scratch: string): boolean {
  const files = sourceFiles().filter((path) => path.endsWith(extension));
  const command = process.env[variable] ?? program;
  const copies = files.map((path) => copyForParsing(path, scratch));
  const { error, status } = spawnSync(command, [...options(scratch), ...copies], { stdio: "inherit" });
  if (error)
    console.error(`Cannot run ${command}. Put it on PATH or set ${variable}; docs/building.md says how.`);
  else console.log(`${files.length} ${extension} files: ${status === 0 ? "all parse" : "FAILED"}`);
  return status === 0;
}

const scratch = fs.mkdtempSync(join(tmpdir(), "check-native-"));
try {
  if (PARSERS.map((parser) => parsesAll(parser, scratch)).includes(false)) process.exitCode = 1;
} finally {
  fs.rmSync(scratch, { recursive: true });
}

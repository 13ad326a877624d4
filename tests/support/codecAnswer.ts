import * as fs from "node:fs";
import { join } from "node:path";

import { inSandbox } from "./engine";

const answers = new Map();

/** The real codec's file for these bytes. It is worked out once, since a sweep asks hundreds of times. */
export function codecAnswer(conversion, bytes) {
  const key = JSON.stringify({ ...conversion, input: "" }) + Buffer.from(bytes).toString("latin1");
  const convert = async ({ codec }, sandbox) => {
    fs.writeFileSync(join(sandbox, "in"), bytes);
    await codec.convert({ ...conversion, input: "in" }, "out");
    return fs.readFileSync(join(sandbox, "out"));
  };
  if (!answers.has(key)) answers.set(key, inSandbox(convert));
  return answers.get(key);
}

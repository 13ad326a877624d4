import { execFileSync, spawn } from "node:child_process";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The zlib port over one of the programs in tools/check-native/drivers. Named pipes keep the calls synchronous. */
export function drivenZlib(command) {
  const folder = fs.mkdtempSync(join(tmpdir(), "zlib-driver-"));
  const [calls, answers] = ["calls", "answers"].map((name) => join(folder, name));
  execFileSync("mkfifo", [calls, answers]);
  spawn("sh", ["-c", `${command} <"$0" >"$1"`, calls, answers], { stdio: "inherit" });
  const [toDriver, fromDriver] = [fs.openSync(calls, "w"), fs.openSync(answers, "r")];
  fs.rmSync(folder, { recursive: true });
  afterAll(() => fs.closeSync(toDriver));

  const buffer = Buffer.alloc(64 * 1024);
  function call(name, number = 0, bytes = [], isLast = false, maxBytes = 0) {
    const words = [name, number, isLast, maxBytes, Buffer.from(bytes).toString("base64")];
    fs.writeFileSync(toDriver, `${words.join()}\n`);
    let answer = "";
    while (!answer.endsWith("\n")) {
      const size = fs.readSync(fromDriver, buffer);
      if (size === 0) throw new Error("The driver has stopped");
      answer += buffer.toString("latin1", 0, size);
    }
    if (answer.startsWith("!")) throw new Error(answer);
    return answer.trim();
  }

  let streamCount = 0;
  function open(kind, level) {
    call(kind, level);
    const number = streamCount++;
    return {
      push: (...input) => Buffer.from(call("push", number, ...input), "base64"),
      hasEnded: () => call("hasEnded", number) === "true",
      release: () => void call("release", number),
    };
  }
  return {
    inflater: () => open("inflater"),
    deflater: (level) => open("deflater", level),
    crc32: (bytes) => Number(call("crc32", 0, bytes)),
  };
}

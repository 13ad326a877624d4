// Parses all Swift, Kotlin and Java, and compiles and runs the zlib streams, which import nothing of Expo or a phone.
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { allSourcesParse } from "./parse";
import { zlibStreamsPass } from "./zlib";

const scratch = fs.mkdtempSync(join(tmpdir(), "check-native-"));
try {
  if ([allSourcesParse(scratch), zlibStreamsPass(scratch)].includes(false)) process.exitCode = 1;
} finally {
  fs.rmSync(scratch, { recursive: true });
}

import { spawnSync } from "node:child_process";
import * as fs from "node:fs";
import { join } from "node:path";

import { succeeds } from "./programs";

const DRIVERS = "tools/check-native/drivers";
const KOTLIN_STREAM = "modules/zlib-streams/android/src/main/java/expo/modules/zlibstreams/ZlibStream.kt";
const SWIFT_STREAM = "modules/zlib-streams/ios/ZlibStream.swift";
const CASES = "tests/engine/bytes/zlib.test.ts";

/** Gives the command that starts the driver, or null when it does not compile. */
type Build = (scratch: string) => string | null;

const buildKotlin: Build = (scratch) => {
  const jar = join(scratch, "driver.jar");
  const words = [KOTLIN_STREAM, `${DRIVERS}/Driver.kt`, "-include-runtime", "-d", jar];
  return succeeds("kotlinc", words) ? `java -jar "${jar}"` : null;
};

const buildSwift: Build = (scratch) => {
  const program = join(scratch, "driver");
  const words = [SWIFT_STREAM, `${DRIVERS}/main.swift`, "-swift-version", "5", "-O", "-o", program];
  // Apple's systems come with this module.
  if (process.platform === "linux") {
    const zlibModule = 'module zlib [system] { header "/usr/include/zlib.h" link "z" }';
    fs.writeFileSync(join(scratch, "module.modulemap"), zlibModule);
    words.push("-I", scratch);
  }
  return succeeds("swiftc", words) ? `"${program}"` : null;
};

/** Compiles each phone's zlib stream, and runs the cases of the TypeScript adapters on it. */
export function zlibStreamsPass(scratch: string): boolean {
  const results = Object.entries({ Kotlin: buildKotlin, Swift: buildSwift }).map(([language, build]) => {
    const driver = build(scratch);
    const env = { ...process.env, ZLIB_DRIVER: driver ?? "" };
    const passes = !!driver && spawnSync("npx", ["jest", CASES], { env, stdio: "inherit" }).status === 0;
    console.log(`The ${language} zlib stream: ${passes ? "compiles and passes" : "FAILED"}`);
    return passes;
  });
  return !results.includes(false);
}

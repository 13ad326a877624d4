import * as fs from "node:fs";
import { join } from "node:path";

import { dependencies } from "../../package.json";
import { allOf, filesIn, PROJECT, runTool, temporaryFolder, textOf } from "./expo";

const PATCHES = fs
  .readdirSync(join(PROJECT, "patches"))
  .map((file) => /^(.+)\+(.+)\.patch$/.exec(file).slice(1));
const output = temporaryFolder();

it.each(PATCHES)("%s is pinned to %s, the version that its patch is for", (name, version) => {
  expect(dependencies[name]).toBe(version);
});

it.each(["apple", "android"])(
  "patched packages that ship compiled are built from source for %s",
  async (platform) => {
    const { configuration } = JSON.parse(
      await runTool("expo-modules-autolinking", ["resolve", "--platform", platform, "--json"]),
    );
    const compiled = PATCHES.map(([name]) => name).filter((name) =>
      fs.existsSync(join(PROJECT, "node_modules", name, "local-maven-repo")),
    );
    expect(configuration.buildFromSource).toEqual(compiled);
  },
);

describe("React Native's codegen", () => {
  const generated = (platform, pattern) => textOf(filesIn(join(output, platform), pattern)[0]);
  const viewer = (path) => textOf(PROJECT, "node_modules/react-native-pdf", path);

  beforeAll(async () => {
    for (const platform of ["ios", "android"]) {
      const script = "react-native/scripts/generate-codegen-artifacts.js";
      await runTool(script, [
        "--path",
        PROJECT,
        "--targetPlatform",
        platform,
        "--outputPath",
        join(output, platform),
      ]);
    }
  }, 300_000);

  it("asks iOS for the viewer's commands as they are written", () => {
    const protocol = /@protocol RCTRNPDFPdfViewViewProtocol[^]*?@end/.exec(
      generated("ios", /rnpdf\/RCTComponentViewHelpers\.h$/),
    );
    const commands = allOf(/^(- .*);$/gm, protocol[0]);
    expect(commands).toHaveLength(2);
    for (const command of commands) expect(viewer("ios/RNPDFPdf/RNPDFPdfView.mm")).toContain(command);
  });

  it("asks Android for the viewer's commands as they are written", () => {
    const commands = allOf(
      /(void setNative.*);/g,
      generated("android", /RNPDFPdfViewManagerInterface\.java$/),
    );
    expect(commands).toHaveLength(2);
    const manager = viewer("android/src/main/java/org/wonday/pdf/PdfManager.java");
    for (const command of commands) expect(manager).toContain(command.replace("T view", "PdfView view"));
  });
});

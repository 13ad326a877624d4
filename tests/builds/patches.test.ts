import * as fs from "node:fs";
import { join } from "node:path";

import { dependencies } from "../../package.json";
import { allOf, filesIn, PROJECT, runTool, temporaryFolder, textOf } from "./expo";

const PATCHES = fs
  .readdirSync(join(PROJECT, "patches"))
  .map((file) => /^(.+)\+(.+)\.patch$/.exec(file).slice(1));
const output = temporaryFolder();

function sourceOf(name, file) {
  const [path] = filesIn(join(PROJECT, "node_modules", name), new RegExp(`^(android/src|ios)/.*\\b${file}$`));
  return textOf(path);
}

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

it.each([
  ["expo-image-picker", "ImagePickerModule.kt", "mediaHandler.readExtras(result.data"],
  ["expo-share-intent", "ExpoShareIntentModule.kt", "handleShareIntent(intent)"],
])("%s waits for the cloud off Expo's shared thread", (name, file, call) => {
  const lines = sourceOf(name, file)
    .split("\n")
    .filter((line) => line.includes(call));
  expect(lines).toEqual([expect.stringContaining("withContext(Dispatchers.IO) {")]);
});

describe("the PDF viewer", () => {
  it("on Android keeps its page open between tiles, and closes it before the document", () => {
    const view = sourceOf("react-native-pdf", "PdfView.java");
    expect(sourceOf("react-native-pdf", "OpenPages.java")).toContain("pages.add(document.openPage(0));");
    expect(view).toContain("fromSource(openPages.keepingFirstPageOf(new UriSource(");
    expect(allOf(/(openPages\.closeAll|super\.recycle)\(/g, view)).toEqual([
      "openPages.closeAll",
      "super.recycle",
    ]);
  });

  it("on Android has large tiles, and a cache that covers a tablet's pane in 50 MB", () => {
    const [tilePx, count] = allOf(
      /(?:PART|CACHE)_SIZE = (\d+)/g,
      sourceOf("react-native-pdf", "PdfView.java"),
    );
    // On screen a tile can be a fifth smaller. A pane cuts one at each edge, and a further row is drawn below it.
    const across = (panePx) => Math.ceil(panePx / (0.8 * tilePx)) + 1;
    expect(Number(tilePx)).toBeGreaterThanOrEqual(512);
    expect(Number(count)).toBeGreaterThanOrEqual(across(1600) * (across(1600) + 1));
    expect(count * tilePx ** 2 * 4).toBeLessThan(50e6);
  });

  it("on iOS forgets its viewport when it is recycled", () => {
    const view = sourceOf("react-native-pdf", "RNPDFPdfView.mm");
    const bodyOf = (method) => new RegExp(`^- \\(void\\)${method}$[^]*?^}`, "m").exec(view)[0];
    expect(bodyOf("prepareForRecycle")).toContain("[self initCommonProps];");
    expect(bodyOf("initCommonProps")).toContain("_hasViewport = NO;");
  });
});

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

import { join } from "node:path";

import { filesIn, runTool, temporaryFolder, textOf } from "./expo";

const output = temporaryFolder();

beforeAll(async () => {
  // Hermes's compiler does not run on Arm Linux.
  const options = ["--no-bytecode", "--source-maps", "--output-dir", output];
  await runTool("expo", ["export", "--platform", "ios", "--platform", "android", ...options]);
}, 600_000);

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  function sources() {
    const maps = filesIn(join(output, "_expo/static/js", platform), /\.map$/);
    return maps.flatMap((path) => JSON.parse(textOf(path)).sections).flatMap(({ map }) => map.sources);
  }

  it("holds the engine and the phone's adapters", () => {
    const wanted = ["engine/pdf/index.ts", "services/platform/host.ts", "modules/hardware-keyboard/index.ts"];
    const all = sources();
    expect(wanted.filter((path) => !all.some((source) => source.endsWith(path)))).toEqual([]);
  });

  it("holds nothing of the browser's, Node's or the tests'", () => {
    const packages = /node_modules\/(pdfjs-dist|libheif-js|sharp|react-native-web)\//;
    const ours = /(^|\/)(tests|tools|e2e|platform\/web)\/|\.web\.tsx?$/;
    const isForeign = (source) => (source.includes("node_modules/") ? packages : ours).test(source);
    expect(sources().filter(isForeign)).toEqual([]);
  });
});

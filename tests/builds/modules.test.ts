import { join } from "node:path";

import { allOf, filesIn, PROJECT, runTool, textOf } from "./expo";

const MODULES = {
  "hardware-keyboard": "HardwareKeyboard",
  "phone-support": "PhoneSupport",
  "tip-store": "TipStore",
};
const SOURCES = { ios: /\.swift$/, android: /\.kt$/ };

const types = textOf(PROJECT, "services/platform/types.ts");
const sorted = (names) => [...new Set(names)].sort();
const blockOf = (opening, text) => new RegExp(`${opening}\\b[^]*?^}`, "m").exec(text)?.[0] ?? "";
const membersOf = (block) => allOf(/^ {2}(?:readonly )?(\w+)[(:]/gm, block);
const typeScriptOf = (folder) => textOf(PROJECT, "modules", folder, "index.ts");

function nativeOf(folder, platform) {
  return filesIn(join(PROJECT, "modules", folder, platform), SOURCES[platform])
    .map((path) => textOf(path))
    .join("\n");
}

it.each([
  ["apple", (module) => module.modules.map((each) => each.class)],
  [
    "android",
    (module) => module.projects.flatMap((project) => project.modules.map((each) => each.classifier)),
  ],
])("autolinking finds the app's modules for %s, and no updater", async (platform, classesOf) => {
  const { modules } = JSON.parse(
    await runTool("expo-modules-autolinking", ["resolve", "--platform", platform, "--json"]),
  );
  for (const [folder, name] of Object.entries(MODULES)) {
    const [found] = classesOf(modules.find(({ packageName }) => packageName === folder));
    const native = nativeOf(folder, platform === "apple" ? "ios" : "android");
    const namespace = platform === "apple" ? "" : `${/^package (.+)/.exec(native)[1]}.`;
    expect(found).toBe(`${namespace}${name}Module`);
    expect(native).toContain(`class ${name}Module`);
  }
  const names = modules.map(({ packageName }) => packageName);
  expect(names).toContain("expo-share-intent");
  expect(names.filter((name) => /^expo-(updates|insights|observe)$/.test(name))).toEqual([]);
});

describe.each(Object.keys(SOURCES))("the native side on %s", (platform) => {
  it.each(Object.entries(MODULES))(
    "of %s has the name, functions and events that TypeScript uses",
    (folder, name) => {
      const [typeScript, native] = [typeScriptOf(folder), nativeOf(folder, platform)];
      expect(allOf(/\bName\("(\w+)"\)/g, native)).toEqual(
        allOf(/requireNativeModule<\w+>\("(\w+)"\)/g, typeScript),
      );

      const interfaces = [
        `interface ${name}Module`,
        `interface ${platform === "ios" ? "Ios" : "Android"}SupportModule`,
      ];
      const declared = interfaces.map((opening) => blockOf(opening, typeScript)).join("\n");
      const asynchronous = allOf(/^ {2}(\w+)\([^)]*\): Promise/gm, declared);
      expect(sorted(allOf(/(?:Function|Constant)(?:<\w+>)?\("(\w+)"\)/g, native))).toEqual(
        sorted(membersOf(declared)),
      );
      expect(sorted(allOf(/AsyncFunction(?:<\w+>)?\("(\w+)"\)/g, native))).toEqual(sorted(asynchronous));

      const events = blockOf("type Events", typeScript);
      expect(allOf(/Events\("(\w+)"\)/g, native)).toEqual(membersOf(events));
      const sent = allOf(/"(\w+)"(?::| to )/g, allOf(/sendEvent\(([^]*?)[\])]\)/g, native).join());
      expect(sorted(sent)).toEqual(sorted(allOf(/[{;] (\w+): /g, events)));
    },
  );

  it("reads a key binding's fields by their TypeScript names", () => {
    const unread = platform === "ios" ? ["groupTitle"] : ["group", "enabled", "priority"];
    const read = allOf(/@Field va[lr] (\w+)/g, nativeOf("hardware-keyboard", platform));
    expect(sorted([...read, ...unread])).toEqual(sorted(membersOf(blockOf("interface KeyBinding", types))));
  });

  it("knows every named key", () => {
    const known = allOf(/^ +"([A-Z]\w+)"(?:: \[| to listOf)/gm, nativeOf("hardware-keyboard", platform));
    expect(sorted(known)).toEqual(sorted(allOf(/"(\w+)"/g, /type NamedKey =[^;]+/.exec(types)[0])));
  });

  it("answers with the fields of a tip and the outcomes of a purchase", () => {
    const native = nativeOf("tip-store", platform);
    const outcomes = allOf(/"(\w+)"/g, /purchase\(.*/.exec(typeScriptOf("tip-store"))[0]);
    const words = [...membersOf(blockOf("interface TipProduct", types)), ...outcomes];
    expect(words).toHaveLength(7);
    expect(words.filter((word) => !native.includes(`"${word}"`))).toEqual([]);
  });
});

it("has a menu on iOS for every group of keys", () => {
  const menus = allOf(/"(\w+)": \./g, /menuOfGroup.*/.exec(nativeOf("hardware-keyboard", "ios"))[0]);
  expect(menus).toEqual(allOf(/"(\w+)"/g, /readonly group: .*/.exec(types)[0]));
});

it("pauses and copies on threads of its own on Android", () => {
  const calls = allOf(/(AsyncFunction.*)/g, nativeOf("phone-support", "android"));
  expect(calls).toEqual(Array(2).fill(expect.stringMatching(/\.runOnQueue\(ownThreads\)$/)));
});

it("has the patched share receiver on Android, which makes no copy", () => {
  const folder = join(PROJECT, "node_modules/expo-share-intent/android/src/main");
  const [source] = filesIn(folder, /ExpoShareIntentModule\.kt$/).map((path) => textOf(path));
  const describing = /fun getFileInfo[^]*?fun handleShareIntent/.exec(source)[0];
  expect(allOf(/"(\w+)" to /g, describing)).toEqual(["contentUri", "fileName"]);
});

import { join } from "node:path";

import { allOf, filesIn, PROJECT, textOf } from "./expo";

const MODULE = join(PROJECT, "modules/zlib-streams");

it.each([
  ["apple", "ios", /Module\.swift$/],
  ["android", "android", /Module\.kt$/],
])(
  "the zlib module for %s is listed for autolinking, and has the names that TypeScript calls",
  (platform, folder, name) => {
    const native = textOf(filesIn(join(MODULE, folder), name)[0]);
    const [listed] = JSON.parse(textOf(MODULE, "expo-module.config.json"))[platform].modules;
    expect([...allOf(/^package (.+)/gm, native), ...allOf(/class (\w+) ?: Module/g, native)].join(".")).toBe(
      listed,
    );

    const typeScript = textOf(MODULE, "index.ts");
    const port = /interface ZlibStream [^]*?interface Zlib /.exec(textOf(PROJECT, "engine/ports.ts"))[0];
    const called = allOf(/^ {2}(?:readonly )?(\w+)[(:]/gm, typeScript + port).filter(
      (member) => member !== "release",
    );
    expect(allOf(/(?:Function|Class)\("(\w+)"/g, native).sort()).toEqual(called.sort());
    expect(typeScript).toContain(`("${allOf(/\bName\("(\w+)"/g, native)[0]}")`);
  },
);

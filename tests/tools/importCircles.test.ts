import * as fs from "node:fs";
import { dirname, join } from "node:path";

const PROJECT = join(__dirname, "../..");
const FOLDERS = ["screens", "components", "hooks", "services", "constants", "engine", "tools"];

const files = new Set(
  FOLDERS.flatMap((folder) =>
    fs.readdirSync(join(PROJECT, folder), { recursive: true }).map((path) => join(folder, path)),
  ).filter((path) => /\.tsx?$/.test(path)),
);

function importsOf(file) {
  const targets = fs.readFileSync(join(PROJECT, file), "utf8").matchAll(/ from "(\.[^"]*|@\/[^"]+)";/g);
  return [...targets].flatMap(([, target]) => {
    const path = target.startsWith("@/") ? join(target.slice(2)) : join(dirname(file), target);
    return [`${path}.ts`, `${path}.tsx`, join(path, "index.ts")].find((each) => files.has(each)) ?? [];
  });
}

// ESLint's import/no-cycle passes over imports of types.
test("no file imports itself through others, even for a type", () => {
  const done = new Set();
  const circles = [];
  const visit = (file, trail) => {
    if (trail.includes(file)) circles.push([...trail.slice(trail.indexOf(file)), file].join(" > "));
    else if (!done.has(file)) {
      for (const target of importsOf(file)) visit(target, [...trail, file]);
      done.add(file);
    }
  };
  for (const file of files) visit(file, []);
  expect(importsOf(join("engine", "job.ts"))).toContain(join("engine", "ports.ts"));
  expect(circles).toEqual([]);
});

import { spawn } from "node:child_process";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { setTimeout } from "node:timers/promises";

import sharp from "sharp";

import { photo } from "@/tests/support/jpeg";
import { readPdf, signedPdf } from "@/tests/support/pdf";
import { smallFiles } from "@/tests/support/smallFiles";

const ROOT = join(__dirname, "../..");
let files, home, out;

beforeAll(async () => (files = await smallFiles()));
beforeEach(() => {
  home = fs.mkdtempSync(join(tmpdir(), "compressor-test-"));
  out = join(home, "out");
});
afterEach(() => fs.rmSync(home, { recursive: true }));

/** Read-only, as a person's files may be. Gives the name. */
function save(name, bytes) {
  fs.writeFileSync(join(home, name), bytes, { mode: 0o444 });
  return name;
}

/** Through npm, from the folder of the files, and in a process group of its own as a terminal starts it. */
function start(...words) {
  const command = ["--prefix", ROOT, "run", "-s", "batch", "--", ...words];
  const child = spawn("npm", command, { cwd: home, detached: true });
  let [stdout, stderr] = ["", ""];
  child.stdout.setEncoding("utf8").on("data", (text) => (stdout += text));
  child.stderr.on("data", (text) => (stderr += text));
  const rows = () => stdout.split("\n").filter(Boolean).map(JSON.parse);
  const ended = new Promise((resolve) =>
    child.on("close", (code) => resolve({ code, stderr, rows: rows() })),
  );
  return { pid: child.pid, ended };
}

const batch = (...words) => start(...words).ended;
const resultNames = (rows) => rows.flatMap(({ outUri }) => (outUri ? basename(outUri) : [])).sort();

test.each(["compress", "clean"])(
  "%s prints a row for each input, and leaves only the results",
  async (mode) => {
    const originals = {
      "Überweisung 100% #1.PDF": files.pdf,
      "📷 写真 $(touch x);'a'.png": files.jpeg,
      [`${"n".repeat(250)}.png`]: files.png,
      "no extension": files.heic,
      "empty.jpg": Buffer.alloc(0),
    };
    const names = Object.entries(originals).map((entry) => save(...entry));
    const { code, stderr, rows } = await batch(mode, "--out", "out", ...names, "missing.pdf", ".");

    expect({ code, stderr }).toEqual({ code: 0, stderr: "" });
    expect(rows.slice(0, 5).map(({ name }) => name)).toEqual(names);
    expect(rows.map(({ kind, reason }) => reason ?? kind)).toEqual([
      "pdf",
      "jpeg",
      "png",
      "heic",
      "emptyFile",
      "unreadable",
      "unreadable",
    ]);
    expect(fs.readdirSync(out).sort()).toEqual(resultNames(rows));
    expect((await readPdf(fs.readFileSync(rows[0].outUri))).pageCount).toBe(1);
    for (const { outUri, outBytes, findings } of rows.slice(0, 4)) {
      expect(fs.statSync(outUri).size).toBe(outBytes);
      expect(findings).toHaveLength(mode === "clean" ? 7 : 0);
    }
    expect(fs.readdirSync(home).sort()).toEqual([...names, "out"].sort());
    for (const name of names) expect(fs.readFileSync(join(home, name))).toEqual(originals[name]);
  },
);

test("nothing is overwritten, not even an input that has a result's name", async () => {
  const names = [save("a.jpg", files.jpeg), save("a-clean.jpg", files.jpeg), "a.jpg"];
  const { rows } = await batch("clean", "--out", ".", ...names);
  expect(rows.map(({ outUri }) => basename(outUri))).toEqual([
    "a-clean-2.jpg",
    "a-clean-clean.jpg",
    "a-clean-3.jpg",
  ]);
  expect(fs.readFileSync(join(home, "a-clean.jpg"))).toEqual(files.jpeg);
});

test("a signed PDF needs --confirm-signed", async () => {
  const words = ["clean", "--out", "out", save("signed.pdf", signedPdf())];
  expect((await batch(...words)).rows).toMatchObject([{ status: "skipped", reason: "signedUnconfirmed" }]);
  expect(fs.readdirSync(out)).toEqual([]);
  const [row] = (await batch(...words, "--confirm-signed")).rows;
  expect(row).toMatchObject({ status: "done", notes: expect.arrayContaining(["signatureBroken"]) });
});

test("--profile and --target-mb reach the engine", async () => {
  const names = [save("a.jpg", await photo(2000, 16)), save("a.pdf", files.pdf)];
  const { rows } = await batch(
    "compress",
    "--out",
    "out",
    "--profile",
    "small",
    "--target-mb",
    "0,0001",
    ...names,
  );
  expect((await sharp(rows[0].outUri).metadata()).width).toBe(1600);
  expect(rows[1]).toMatchObject({ status: "targetMissed", step: { dpi: 100 } });
});

test.each([
  [/mode/, ["shrink", "--out", "out", "a"]],
  [/--out/, ["clean", "a"]],
  [/no profile "tiny"/, ["compress", "--out", "out", "--profile", "tiny", "a"]],
  [/--target-mb takes/, ["compress", "--out", "out", "--target-mb", "0", "a"]],
])("a wrong command says what is wrong (%s) and makes nothing", async (message, words) => {
  const { code, stderr, rows } = await batch(...words);
  expect(stderr.split("\n")[0]).toMatch(message);
  expect({ code, rows, made: fs.readdirSync(home) }).toEqual({ code: 2, rows: [], made: [] });
});

test.each([[[]], [["--jitless"]]])(
  "Ctrl-C keeps what is finished and cancels the rest, with %j",
  async (flags) => {
    const names = Array(300).fill(save("a.jpg", await photo(640, 480)));
    const { pid, ended } = start("compress", "--out", "out", ...flags, ...names);
    const hasResult = () => {
      const [sandbox] = fs.existsSync(out) ? fs.readdirSync(out) : [];
      return sandbox && fs.existsSync(join(out, sandbox, "results"));
    };
    while (!hasResult() && !(await Promise.race([ended, setTimeout(10)])));
    process.kill(-pid, "SIGINT");
    const { rows } = await ended;

    expect(rows).toHaveLength(names.length);
    expect(rows.map(({ status }) => status).join(" ")).toMatch(/^(done )*(cancelled ?)+$/);
    expect(fs.readdirSync(out).sort()).toEqual(resultNames(rows));
    for (const { outUri } of rows)
      if (outUri) expect((await sharp(outUri).raw().toBuffer()).length).toBe(640 * 480 * 3);
  },
);

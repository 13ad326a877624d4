import { MAX_NESTING } from "@/engine/pdf/limits";
import { canRunHermes, runOnHermes, runOnNode } from "@/tests/support/hermes";
import { paperwork, scanPdf } from "@/tests/support/paperwork";
import { pagePdf } from "@/tests/support/pdf";
import { jpegObject } from "@/tests/support/pdfImages";
import { allSamples } from "@/tests/support/samples";
import { smallFiles } from "@/tests/support/smallFiles";

/** The accent is a character of its own, so the name goes through `normalize`. */
const fileOf = (bytes) => ({ name: "cafe\u0301 📷 写真", content: bytes.toString("latin1") });

/** Gives the rows of both modes. */
async function compareOnBoth(contents, profile) {
  const files = contents.map((bytes) => ({ ...fileOf(bytes), profile }));
  const { outcomes, answers } = await runOnNode(files);
  expect(await runOnHermes(files, answers)).toEqual(outcomes);
  return outcomes.flatMap(({ compressed, cleaned }) => [compressed.row, cleaned.row]);
}

(canRunHermes ? describe : describe.skip)("Hermes gives the same rows, names and bytes as Node", () => {
  test("for every sample of every format", async () => {
    const rows = await compareOnBoth((await allSamples()).map(({ bytes }) => bytes));
    const rewritten = rows.filter(
      ({ status, notes }) => status === "done" && !notes.includes("alreadyOptimal"),
    );
    expect(new Set(rewritten.map(({ kind }) => kind))).toEqual(new Set(["pdf", "jpeg", "png", "heic"]));
  });

  test("for a scan that is split into layers", async () => {
    const [compressed] = await compareOnBoth([scanPdf([await jpegObject(await paperwork())])], "small");
    expect(compressed.status).toBe("done");
  });

  test("for files that are refused", async () => {
    const halves = Object.values(await smallFiles()).map((bytes) => bytes.subarray(0, bytes.length / 2));
    expect((await compareOnBoth(halves)).map(({ reason }) => reason)).toEqual(Array(8).fill("cutOff"));
  });

  test("for the deepest nesting allowed, though its stack is shallower", async () => {
    const depth = MAX_NESTING - 2;
    const page = { entries: `/PieceInfo << >> /Deep ${"[".repeat(depth)}${"]".repeat(depth)}` };
    expect(await compareOnBoth([pagePdf([page])])).toMatchObject([{ status: "done" }, { status: "done" }]);
  });
});

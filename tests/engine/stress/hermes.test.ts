import { canRunHermes, runOnHermes, runOnNode } from "@/tests/support/hermes";
import { allSamples } from "@/tests/support/samples";

(canRunHermes ? test : test.skip)("Hermes gives the same rows, names and bytes as Node", async () => {
  const files = (await allSamples()).map(({ family, bytes }) => ({
    name: `${family} cafe\u0301 📷 写真`,
    content: bytes.toString("latin1"),
  }));
  const { outcomes, answers } = await runOnNode(files);

  const kindsDone = (mode) =>
    outcomes.flatMap(({ [mode]: { row } }) =>
      row.status === "done" && !row.notes.includes("alreadyOptimal") ? [row.kind] : [],
    );
  for (const mode of ["compressed", "cleaned"]) {
    expect(kindsDone(mode)).toEqual(expect.arrayContaining(["pdf", "jpeg", "png", "heic"]));
  }
  expect(await runOnHermes(files, answers)).toEqual(outcomes);
});

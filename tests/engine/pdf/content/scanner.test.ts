import { scanContent } from "@/engine/pdf/content/scanner";
import { inJob } from "@/tests/support/engine";
import { bytesOf } from "@/tests/support/pdf";

const scan = (content, purpose) => inJob((job) => scanContent(bytesOf(content), purpose, job));

test("content reads the same wherever its windows fall", async () => {
  const content =
    "/F 9 Tf (a\\)(Q)\\\\) Tj <</A<4 1>>> DP q 2 0 0 3 0 0 cm /G 1 Tf %Q\n BI ID Q( EI /Im Do (b) Q /Other Do (c)";
  for (let shift = 0; shift <= content.length; shift++) {
    const shifted = " ".repeat(16 * 1024 - shift) + content;
    expect((await scan(shifted, "pictures")).uses.filter(({ category }) => category === "XObject")).toEqual([
      { category: "XObject", name: "Im", matrix: [2, 0, 0, 3], states: "/" },
      { category: "XObject", name: "Other", matrix: [1, 0, 0, 1], states: "/" },
    ]);
    expect([...(await scan(shifted, "text")).strings]).toEqual([
      ["F", new Set(["(a\\)(Q)\\\\)", "<4 1>", "(c)"])],
      ["G", new Set(["(b)"])],
    ]);
  }
});

test("an inline image in ASCII85 does not end where a line ends in EI", async () => {
  const { uses } = await scan("BI /W 1 /F /A85 ID 9jEI\n(qo^Blb~> EI /Im Do", "pictures");
  expect(uses.map(({ name }) => name)).toEqual(["Im"]);
});

test("operands are read in every form that a number takes", async () => {
  const { uses } = await scan("(a)+2. -.5\r00.25 3 0 0 cm/Seq#20Do Do", "pictures");
  expect(uses).toEqual([{ category: "XObject", name: "Seq#20Do", matrix: [2, -0.5, 0.25, 3], states: "/" }]);
});

test.each(["1 0 0 1 0", "1 0 0 1.2.3 0 0", "/1 0 0 1 0 0", "1 0 0 - 0 0", "% 9 0\n0 1 0 0"])(
  "%j is no matrix",
  (operands) =>
    expect(scan(`${operands} cm`, "pictures")).rejects.toMatchObject({ reason: "unsupportedStructure" }),
);

test.each([
  ["an operator that runs into a number", "/Im Do 0 0 mQ"],
  ["a name that stands in a comment", "/Im % /Other\n Do"],
  ["a string with no end", "(a /Im Do"],
  ["an inline image with no end", "BI ID abc /Im Do"],
  ["samples that look like the end of their image", "BI ID aEI abcdefgh EI"],
  ["an image's end that looks like samples", "BI ID a EI (\xe9) Tj BI ID b EI"],
])("%s is in doubt", async (_, content) => {
  await expect(scan(content, "text")).rejects.toMatchObject({ reason: "unsupportedStructure" });
});

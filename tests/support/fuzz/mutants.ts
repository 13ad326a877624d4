import { allSamples } from "../samples";
import { diceFor } from "./dice";
import { editBytes } from "./edits";
import { mutatePdf, objectsOf } from "./pdf";
import { mutateHeif, mutateJpeg, mutatePng } from "./pictures";

/** PDF comes three times: for its structure, its images and its fonts. */
export const FAMILIES = ["pdf", "pdfImages", "pdfFonts", "jpeg", "png", "heif"];
const PICTURE_MUTATORS = { jpeg: mutateJpeg, png: mutatePng, heif: mutateHeif };

/** Gives `mutantOf(seed, index)`, which always makes the same `{ family, bytes }` of the same two numbers. */
export async function mutants() {
  const samples = await allSamples();
  for (const sample of samples)
    if (sample.family.startsWith("pdf")) sample.parsed = await objectsOf(sample.bytes);

  return (seed, index) => {
    const dice = diceFor(`${seed} ${index}`);
    const family = FAMILIES[index % FAMILIES.length];
    const sample = dice.pick(samples.filter((each) => each.family === family));
    let { bytes } = sample;
    const isBlind = dice.oneIn(5);
    if (isBlind) for (let count = 1 + dice.below(3); count > 0; count--) bytes = editBytes(bytes, dice);
    else if (sample.parsed) bytes = mutatePdf(sample.parsed, dice);
    else bytes = PICTURE_MUTATORS[family](bytes, dice);
    // A second edit of the same sort needs a file that the mutator can still take apart, which these two always give.
    if (!isBlind && (family === "jpeg" || family === "heif") && dice.oneIn(2))
      bytes = PICTURE_MUTATORS[family](bytes, dice);
    return { family, bytes };
  };
}

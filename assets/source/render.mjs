// Draws the icons and the splash picture from the two SVGs here: node assets/source/render.mjs
import { Buffer } from "node:buffer";
import { fileURLToPath } from "node:url";

import sharp from "sharp";

const SIDE_PX = 1024;
/** Android shows only the middle 72 of an adaptive icon's 108 dp. */
const MARGIN_PX = Math.round(SIDE_PX / 6);
const ROUNDED_SQUARE = `<svg viewBox="0 0 ${SIDE_PX} ${SIDE_PX}"><rect width="100%" height="100%" rx="24%"/></svg>`;

/** @param {string} name @returns {string} */
function near(name) {
  return fileURLToPath(new URL(name, import.meta.url));
}

const [ground, mark] = [near("ground.svg"), near("mark.svg")];
const icon = await sharp(ground)
  .composite([{ input: mark }])
  .toBuffer();

// The App Store refuses an icon with an alpha channel.
await sharp(icon).removeAlpha().toFile(near("../icon.png"));
await sharp(ground).removeAlpha().toFile(near("../icon-background.png"));
await sharp(mark)
  .resize(SIDE_PX - 2 * MARGIN_PX)
  .extend({ top: MARGIN_PX, bottom: MARGIN_PX, left: MARGIN_PX, right: MARGIN_PX, background: "#fff0" })
  .toFile(near("../icon-foreground.png"));
await sharp(icon)
  .composite([{ input: Buffer.from(ROUNDED_SQUARE), blend: "dest-in" }])
  .toFile(near("../splash.png"));

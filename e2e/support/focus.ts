import { expect } from "./app";

const MAX_TABS = 20;

/** The name of whatever wears the app's ring or the browser's, and whether a part of it is covered or off the screen. */
function readRings() {
  const isRinged = (node) => {
    const { outlineStyle, outlineWidth } = getComputedStyle(node);
    return (
      (outlineStyle === "auto" || (outlineStyle === "solid" && outlineWidth === "3px")) &&
      node.checkVisibility({ visibilityProperty: true })
    );
  };
  return [...document.querySelectorAll("body *")].filter(isRinged).map((ringed) => {
    // A scrolling area's ring is drawn over it.
    const node = getComputedStyle(ringed).pointerEvents === "none" ? ringed.parentElement : ringed;
    const { left, width, top, height } = node.getBoundingClientRect();
    const shows = (y) => node.contains(document.elementFromPoint(left + width / 2, y));
    const name = node.ariaLabel ?? node.querySelector("[aria-label]")?.ariaLabel ?? node.textContent;
    const isShown = shows(top + 2) && shows(top + Math.min(height, 100) - 2);
    return name.replace(/ (Ctrl\+|⌘)./, "") + (isShown ? "" : " (hidden)");
  });
}

export const ringsOn = (page) => page.evaluate(readRings);

/** Exactly one thing has the ring, and it is on screen. */
export const expectRing = (page, name, message = undefined) =>
  expect
    .poll(() => ringsOn(page), { intervals: [20], message })
    .toEqual([name instanceof RegExp ? expect.stringMatching(name) : name]);

export async function tabTo(page, name) {
  const isThere = async () => (await ringsOn(page))[0]?.startsWith(name);
  for (let count = 0; count < MAX_TABS && !(await isThere()); count++) await page.keyboard.press("Tab");
  await expectRing(page, new RegExp(`^${name.replace(/[().]/g, "\\$&")}(?!.*hidden)`));
}

import { photoFile, signedFile, textFile } from "../tests/support/everydayFiles";
import { randomFrom } from "../tests/support/pdfImages";
import { expect, resize, sized, TABLET, test } from "./support/app";
import { expectRing, ringsOn } from "./support/focus";

const STEP_COUNT = Number(process.env.RANDOM_STEPS ?? 120);
const KEYS = [
  ...[..."oorrp.s11234/"].map((key) => `Meta+${key}`),
  ..."Tab Tab Tab Tab Shift+Tab Shift+Tab Enter Enter Space Delete Escape Escape = -".split(" "),
  ..."ArrowUp ArrowDown ArrowDown ArrowLeft ArrowRight PageUp PageDown Home End".split(" "),
];
const TOUCHES = ["click", "click", "scroll", "resize"];
const WINDOWS = [
  [400, 640],
  [1180, 820],
  [820, 540],
];

test.use(sized(TABLET));

/** At once, since a real picker would take the keys that come while it is open. */
function answerPickers(files) {
  HTMLInputElement.prototype.showPicker = function answer() {
    const chosen = new DataTransfer();
    for (const { name, bytes } of files.slice(0, 4))
      chosen.items.add(new File([new Uint8Array(bytes)], name));
    files.push(...files.splice(0, 3));
    this.files = chosen.files;
    this.dispatchEvent(new Event("change"));
  };
}

/** No hand is quicker than this, and a list needs it to place its rows. */
async function drawTwoFrames() {
  for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
}

test("after each random key, click, scroll or resize one thing has the ring, and only a finger hides it", async ({
  app,
  page,
}) => {
  const random = randomFrom(Number(process.env.RANDOM_SEED ?? 1));
  const any = (list) => list[Math.floor(random() * list.length)];
  const pdfs = [1, 2, 3, 4, 5].map((number) => textFile(`${number}.pdf`));
  const files = [await photoFile("a.jpg", 64, 64), ...pdfs, signedFile()];
  await page.evaluate(
    answerPickers,
    files.map(({ name, bytes }) => ({ name, bytes: [...bytes] })),
  );
  let size = WINDOWS[0];
  await resize(page, ...size);
  await app.page.keyboard.press("Tab");
  const anyPoint = () => size.map((side) => random() * side);
  const touches = {
    click: () => page.mouse.click(...anyPoint()),
    scroll: () => page.mouse.move(...anyPoint()).then(() => page.mouse.wheel(0, any([-600, 600]))),
    resize: () => resize(page, ...(size = any(WINDOWS))),
  };

  const steps = [];
  let mayBeHidden = false;
  while (steps.length < STEP_COUNT) {
    const step = any(random() < 0.25 ? TOUCHES : KEYS);
    steps.push(step);
    await (touches[step]?.() ?? page.keyboard.press(step));
    await page.evaluate(drawTwoFrames);
    // A click may land on a row that is half in sight.
    if (step === "scroll" || step === "click") mayBeHidden = true;
    if (step.endsWith("Tab")) mayBeHidden = false;
    const message = `after ${steps.join(" ")}`;
    // A row that is far out of sight is not drawn at all.
    if (mayBeHidden) await expect.poll(async () => (await ringsOn(page)).length, { message }).toBeLessThan(2);
    else await expectRing(page, /^(?!.*hidden)/, message);
  }
});

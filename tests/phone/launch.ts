import sharp from "sharp";

import { newPhone } from "@/tests/support/phone";

export const PLATFORMS = ["ios", "android"];
const ADAPTERS = ["device", "host", "keyboard", "outbox", "pickers", "shareIn", "stayActive", "tipStore"];

/** Starts the app's adapters afresh on a phone whose disk stays as it is. */
export function relaunch(phone) {
  phone.relaunch();
  const app = Object.assign(
    { phone },
    ...ADAPTERS.map((name) => jest.requireActual(`@/services/platform/${name}`)),
  );
  app.run = (originals, mode = "compress", options = {}) => {
    const request = jest.requireActual("@/tests/support/engine").requestFor(mode, options);
    return jest.requireActual("@/tools/node/runFiles").runFiles(app.host, originals, request);
  };
  return app;
}

export const launch = (options) => relaunch(newPhone(options));

export const textFile = (name, text = name) => ({ name, bytes: Buffer.from(text) });

/** A noisy JPEG at full quality, which every profile shrinks. */
export async function photo(name, width = 320, height = 240) {
  const noise = { type: "gaussian", mean: 128, sigma: 30 };
  const create = { width, height, channels: 3, background: "#888", noise };
  return { name, bytes: await sharp({ create }).jpeg({ quality: 100 }).toBuffer() };
}

export async function writeFile(host, path, bytes) {
  const sink = await host.files.create(path);
  await sink.write(bytes);
  await sink.close();
}

/** The text of each original, as the app's copy of it holds it. */
export async function importTexts({ phone, host }, originals) {
  const texts = [];
  for (const original of originals) {
    await original.copyTo("copy");
    await original.release();
    texts.push(phone.readSandbox("copy").toString());
  }
  await host.files.remove("copy");
  return texts;
}

/** The app's files, less the working copies, which the stores delete and the runner does not. */
export const besidesWorkingCopies = (phone) => phone.appFiles().filter((path) => !path.includes("/work/"));

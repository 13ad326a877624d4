import { withJob } from "../job";
import { runCodec } from "../jpeg/convert";
import { RGB } from "../png/header";
import { writeStoredPng } from "../png/write";
import type { Codec, Host } from "../ports";

const PROBE = { width: 16, height: 16, depth: 8, colourType: RGB };
const PROBE_BYTES = PROBE.width * PROBE.height * 3;
/** Finds a setting to within 1/256, which is finer than libjpeg's own steps. */
const SEARCH_STEPS = 8;

/**
 * Makes `quality` mean libjpeg's on a codec with a scale of its own, such as Apple's, whose 0.85 is libjpeg's 0.95.
 * The scale is not guessed: the codec encodes a tiny picture, and its quantisation table tells.
 */
export function calibrated(host: Host): Codec["convert"] {
  const qualityOfSetting = new Map<number, number>();

  async function qualityAt(setting: number): Promise<number> {
    const quality = qualityOfSetting.get(setting) ?? (await probe(host, setting));
    qualityOfSetting.set(setting, quality);
    return quality;
  }

  /** Never finer than asked for, or a result would look worth compressing again. */
  async function settingFor(quality: number): Promise<number> {
    if ((await qualityAt(quality)) === quality) return quality;
    let setting = 0;
    for (let step = 1; step <= SEARCH_STEPS; step++) {
      const finer = setting + 2 ** -step;
      if ((await qualityAt(finer)) <= quality) setting = finer;
    }
    return setting;
  }

  return async (conversion, output) => {
    const quality = conversion.format === "jpeg" ? await settingFor(conversion.quality) : conversion.quality;
    await host.codec.convert({ ...conversion, quality }, output);
  };
}

function probe(host: Host, setting: number): Promise<number> {
  return withJob(host, {}, async (job) => {
    const input = await writeStoredPng({ header: PROBE }, job, (rows) =>
      rows.write(new Uint8Array(PROBE_BYTES)),
    );
    const request = { input, maxWidth: PROBE.width, maxHeight: PROBE.height, quality: setting };
    return (await runCodec(request, job)).header.quality;
  });
}

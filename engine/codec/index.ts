import type { Codec, Host } from "../ports";
import { averaging, type ResizingCodec } from "./averaging";
import { calibrated } from "./calibration";

/** A phone's codec as its library offers it, with a quality scale and a way of shrinking of its own. */
export interface RawCodec extends ResizingCodec {
  /** Whether it shrinks by leaving rows and columns out. */
  readonly skipsPixels: boolean;
}

/** Gives a phone's codec the port's meaning, so that a profile is the same on every phone. */
export function evenedOut(raw: RawCodec, ports: Omit<Host, "codec">): Codec {
  const withConvert = (convert: Codec["convert"]): Codec => ({
    get writesHeic() {
      return raw.writesHeic;
    },
    convert,
  });
  const averaged = averaging({ ...ports, codec: raw });
  const shrinking = withConvert((...call) => (raw.skipsPixels ? averaged : raw.convert)(...call));
  return withConvert(calibrated({ ...ports, codec: shrinking }));
}

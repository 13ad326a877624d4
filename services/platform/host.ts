import { PhoneSupport } from "@/modules/phone-support";

import { codec } from "./phone/codec";
import { discardCachedCopies, discardPickerInbox } from "./phone/copies";
import { files } from "./phone/files";
import { discardUnfinishedShares } from "./phone/iosShares";
import { zlib } from "./phone/zlib";
import type { AppHost } from "./types";

export const host: AppHost = {
  files,
  codec,
  zlib,
  // React Native's setImmediate is a microtask, which lets no touch through, and its timers stop while an
  // Android app is in the background. A native call's answer queues behind the events that are waiting.
  pause: () => PhoneSupport.pause(),
  async sweepStrayCopies() {
    discardCachedCopies();
    discardPickerInbox();
    discardUnfinishedShares();
  },
};

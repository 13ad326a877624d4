import { evenedOut } from "@/engine/codec";

import { codec } from "./phone/codec";
import { discardCachedCopies, discardPickerInbox } from "./phone/copies";
import { files } from "./phone/files";
import { discardUnfinishedShares } from "./phone/iosShares";
import { pause } from "./phone/pause";
import { zlib } from "./phone/zlib";
import type { AppHost } from "./types";

const ports = { files, zlib, pause };

export const host: AppHost = {
  ...ports,
  codec: evenedOut(codec, ports),
  async sweepStrayCopies() {
    discardCachedCopies();
    discardPickerInbox();
    discardUnfinishedShares();
  },
};

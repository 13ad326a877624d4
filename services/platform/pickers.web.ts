import type { Original } from "@/engine/ports";

import type { Pickers } from "./types";
import { writeBlob } from "./web/files";

function originalOf(file: File): Original {
  return {
    name: file.name,
    uri: file.name,
    copyTo: (path) => writeBlob(path, file),
    release: async () => undefined,
  };
}

async function pick(accept: string): Promise<Original[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", multiple: true, hidden: true, accept });
  document.body.append(input);
  try {
    await new Promise((resolve) => {
      input.addEventListener("change", resolve);
      input.addEventListener("cancel", resolve);
      // Where the browser refuses, this throws; `click` would do nothing and never settle.
      input.showPicker();
    });
    return Array.from(input.files ?? [], originalOf);
  } finally {
    input.remove();
  }
}

export const pickers: Pickers = {
  // Any file, since its type comes from its bytes and its extension may be wrong or missing.
  pickFiles: () => pick(""),
  pickPhotos: () => pick("image/*,.heic,.heif,.hif"),
};

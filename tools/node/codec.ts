import { evenedOut } from "@/engine/codec";
import type { Codec, Files, Host } from "@/engine/ports";

import { nodeFiles } from "./files";
import { chosenPhoneModel, type PhoneModel, resized } from "./phoneModels";
import { encode, openPicture, readableFile } from "./sharp";

/** Through the file port, which tells a full disk from other faults. */
async function save(files: Files, path: string, bytes: Buffer): Promise<void> {
  const sink = await files.create(path);
  await sink.write(bytes).finally(sink.close);
}

/** sharp, held to what a phone's codec offers. */
export function nodeCodec(sandbox: string): Codec {
  const files = nodeFiles(sandbox);
  return {
    writesHeic: false,
    async convert({ input, format, maxWidth, maxHeight, quality }, output) {
      const picture = openPicture(await readableFile(files, sandbox, input));
      picture.resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true });
      const jpeg = { quality: Math.round(quality * 100), optimiseCoding: false };
      await save(files, output, await encode(picture, format, jpeg));
    },
  };
}

function modelledCodec(model: PhoneModel, sandbox: string, ports: Omit<Host, "codec">): Codec {
  return evenedOut(
    {
      writesHeic: false,
      skipsPixels: model.skipsPixels,
      async convert(conversion, output, resizes) {
        const decoded = await model.decode(
          await readableFile(ports.files, sandbox, conversion.input),
          conversion,
        );
        const pixels = (resizes?.(decoded) ?? []).reduce(resized, decoded);
        await save(ports.files, output, await model.encode(pixels, conversion.format, conversion.quality));
      },
    },
    ports,
  );
}

/** With PHONE_CODEC set, a model of that phone's codec, driven as the app drives it. */
export function chosenCodec(sandbox: string, ports: Omit<Host, "codec">): Codec {
  const model = chosenPhoneModel();
  return model ? modelledCodec(model, sandbox, ports) : nodeCodec(sandbox);
}

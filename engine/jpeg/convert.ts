import type { Job } from "../job";
import type { Density } from "../metadata/density";
import { blameOn } from "../outcomes";
import type { Conversion } from "../ports";
import type { QualityProfile } from "../profiles";
import { strip } from "./clean";
import { type Picture, readWholePicture } from "./header";
import { writeOptimised } from "./rewrite";

export type CodecRequest = Pick<Conversion, "maxWidth" | "maxHeight" | "quality">;

export interface CodecJpeg extends Picture {
  /** Its scratch file, to discard once it has been read. */
  readonly path: string;
}

/** Runs the codec and checks that its file is whole, since on Android a failed write can pass silently. */
export async function runCodec(
  conversion: CodecRequest & { readonly input: string },
  job: Job,
): Promise<CodecJpeg> {
  const path = await job.convert({ ...conversion, format: "jpeg" });
  const picture = await readWholePicture(await job.open(path), job).catch(blameOn("codecFailed"));
  return { ...picture, path };
}

export function boxOf({ maxImageLongSide, jpegQuality }: QualityProfile): CodecRequest {
  return { maxWidth: maxImageLongSide, maxHeight: maxImageLongSide, quality: jpegQuality };
}

/** Takes any file that the codec reads to a finished JPEG with no metadata, and gives its scratch path. */
export async function convertToJpeg(
  input: string,
  profile: QualityProfile,
  density: Density | null,
  job: Job,
): Promise<string> {
  const picture = await runCodec({ input, ...boxOf(profile) }, job);
  const stripped = await strip(picture, { profile: true, drawing: {}, density });
  const path = await job.write("jpg", async (sink) => void (await writeOptimised(sink, stripped, job)));
  await job.discard(picture.path);
  return path;
}

import { hasText, latin1 } from "../bytes/fields";
import { heifKindOf } from "../heif/brands";
import { Refusal } from "../outcomes";
import type { Source } from "../ports";

/** The first extension is the one that a result gets unless its original has another of these. */
export const KINDS = {
  pdf: { mimeType: "application/pdf", extensions: ["pdf"] },
  jpeg: { mimeType: "image/jpeg", extensions: ["jpg", "jpeg"] },
  png: { mimeType: "image/png", extensions: ["png"] },
  heic: { mimeType: "image/heic", extensions: ["heic", "heif"] },
  heif: { mimeType: "image/heif", extensions: ["heif", "heic"] },
} as const;

export type FileKind = keyof typeof KINDS;

/** Mail and web gateways put their own lines before a PDF's header. */
const HEAD_BYTES = 8192;

/** By the first bytes, never by the name. */
export async function detectKind(source: Source): Promise<FileKind> {
  if (source.size === 0) throw new Refusal("emptyFile");
  const head = await source.read(0, HEAD_BYTES);
  if (hasText(head, "\xff\xd8\xff")) return "jpeg";
  if (hasText(head, "\x89PNG\r\n\x1a\n")) return "png";
  const heifKind = heifKindOf(head);
  if (heifKind) return heifKind;
  // An archive or Office file can hold a PDF uncompressed near its start.
  if (!hasText(head, "PK\x03\x04") && /%PDF-\d/.test(latin1(head))) return "pdf";
  throw new Refusal("unknownType");
}

export function kindOfResult(path: string): FileKind {
  const extension = path.slice(path.lastIndexOf(".") + 1);
  return extension === "jpg" ? "jpeg" : (extension as FileKind);
}

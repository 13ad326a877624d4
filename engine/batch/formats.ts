import type { Format } from "../format";
import { heif } from "../heif";
import { jpeg } from "../jpeg";
import { pdf } from "../pdf";
import { png } from "../png";
import type { FileKind } from "./kinds";

export const FORMATS: Record<FileKind, Format> = { pdf, jpeg, png, heic: heif, heif };

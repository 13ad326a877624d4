// Writes a HEIF file as a PNG to standard output, for the Node codec.
import { readFileSync } from "node:fs";

import { heifToPng } from "@/services/platform/web/heifToPng";

void heifToPng(readFileSync(process.argv[2])).then((png) => process.stdout.write(png));

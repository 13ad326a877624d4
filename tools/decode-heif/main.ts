// Writes a HEIF file as a PNG to standard output, for the Node codec.
import { readFileSync } from "node:fs";

import { heifToPng } from "@/engine/codec/heif/toPng";

import { nodeZlib } from "../node/zlib";

// eslint-disable-next-line @typescript-eslint/no-require-imports -- the package's own types lack the calls that we use
const libheif = require("libheif-js/wasm-bundle");

void heifToPng(readFileSync(process.argv[2]), libheif, nodeZlib).then((png) => process.stdout.write(png));

import type { Format } from "../format";
import { clean, findMetadata } from "./clean";
import { compress } from "./compress";
import { inspect } from "./inspect";

export const pdf: Format = { inspect, findMetadata, compress, clean };

import type { Format } from "../format";
import { Refusal } from "../outcomes";

const refuse = (): Promise<never> => Promise.reject(new Refusal("unsupportedStructure"));

export const heif: Format = { inspect: refuse, findMetadata: refuse, compress: refuse, clean: refuse };

import { Refusal } from "../outcomes";

/** An image or font whose meaning is in any doubt stays as it is. */
export function doubt(detail: string): Refusal {
  return new Refusal("unsupportedStructure", detail);
}

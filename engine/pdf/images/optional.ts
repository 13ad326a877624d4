import { endsFile, Refusal } from "../../outcomes";

/** Gives null where one part of a file is refused, so that the part stays as it is and the file goes on. */
export async function unlessRefused<T>(work: Promise<T>): Promise<T | null> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof Refusal && !endsFile(error)) return null;
    throw error;
  }
}

export function doubt(detail: string): Refusal {
  return new Refusal("unsupportedStructure", detail);
}

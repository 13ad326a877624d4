import { Paths } from "expo-file-system";

import { Refusal } from "@/engine/outcomes";

/** File systems refuse writes while they still report a little room. */
const RESERVE_BYTES = 32_000_000;

/** Android names the cause. iOS words it in the person's language, so there the free space has to tell. */
function isDiskFull(error: unknown, neededBytes = 0): boolean {
  if (/ENOSPC|No space left/.test(String(error))) return true;
  return (Paths.availableDiskSpace ?? Infinity) < neededBytes + RESERVE_BYTES;
}

/** A full disk as a refusal, and any other error as it is. */
export function namingFullDisk(error: unknown): unknown {
  return isDiskFull(error) ? new Refusal("noSpace", String(error)) : error;
}

export async function accessing<T>(operation: () => T): Promise<T> {
  try {
    return operation();
  } catch (error) {
    throw new Refusal("storageFailed", String(error));
  }
}

export async function writing<T>(operation: () => T | Promise<T>, neededBytes = 0): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    throw new Refusal(isDiskFull(error, neededBytes) ? "noSpace" : "storageFailed", String(error));
  }
}

import type { Mode } from "@/engine/batch/model";
import { PROFILE_IDS, type ProfileId } from "@/engine/profiles";
import { type Language, LANGUAGE_CODES } from "@/locales";

import { createStoredState } from "./storedState";

interface Settings {
  /** Null follows the system. */
  readonly language: Language | null;
  readonly defaultProfile: ProfileId;
  readonly lastMode: Mode;
}

export const useSettings = createStoredState<Settings>("settings", (stored) => ({
  language: LANGUAGE_CODES.find((code) => code === stored.language) ?? null,
  defaultProfile: PROFILE_IDS.find((id) => id === stored.defaultProfile) ?? "balanced",
  lastMode: stored.lastMode === "clean" ? "clean" : "compress",
}));

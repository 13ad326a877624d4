interface Mutant {
  readonly family: string;
  readonly bytes: Uint8Array;
}

export interface Verdict {
  /** How Compress and Clean ended. */
  readonly endings: readonly string[];
  readonly faults: readonly string[];
  /** Where an independent reader shows a result unlike its damaged original. */
  readonly differences: readonly string[];
}

// The tests' builders have no types, and `import` would have the compiler check them.
/* eslint-disable @typescript-eslint/no-require-imports */
export const mutants: () => Promise<(seed: number, index: number) => Mutant> =
  require("@/tests/support/fuzz/mutants").mutants;
export const trial: (bytes: Uint8Array) => Promise<Verdict> = require("@/tests/support/fuzz/trial").trial;

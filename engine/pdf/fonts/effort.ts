import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import { perDocument } from "../content/perDocument";
import type { Later } from "../unparsed/later";

const FREE_STEPS = 4_000_000;
const STEPS_PER_FILE_BYTE = 16;
const MAX_STEPS = 64_000_000;
const STEPS_PER_LOOK = 1024;

export const effortOn = perDocument((doc) => new FontEffort(doc.job, doc.fileBytes));

/**
 * Slices and bounds the work on one file's fonts, since a few bytes can claim 65,535 glyphs or call subroutines without
 * end. A step is about one glyph, code or byte.
 */
export class FontEffort {
  readonly job: Job;
  private stepsLeft: number;
  private nextLook: number;

  constructor(job: Job, fileBytes: number) {
    this.job = job;
    this.nextLook = this.stepsLeft = Math.min(FREE_STEPS + STEPS_PER_FILE_BYTE * fileBytes, MAX_STEPS);
  }

  /** Gives whether a checkpoint is due. Refuses once the file's steps are used up. */
  spend(steps: number): boolean {
    if ((this.stepsLeft -= steps) > this.nextLook) return false;
    if (!(this.stepsLeft >= 0)) throw new Refusal("tooComplex", "fonts");
    this.nextLook = Math.max(0, this.stepsLeft - STEPS_PER_LOOK);
    return this.job.isDue();
  }

  pay(steps: number): Later<void> {
    return this.spend(steps) ? this.job.checkpoint() : undefined;
  }

  /** Counts from `first`. */
  repeat(count: number, step: (index: number) => void, first = 0): Later<void> {
    for (let index = first; index < count;) {
      const end = Math.min(count, index + STEPS_PER_LOOK);
      const isDue = this.spend(end - index);
      while (index < end) step(index++);
      if (isDue) return this.job.checkpoint().then(() => this.repeat(count, step, end));
    }
  }
}

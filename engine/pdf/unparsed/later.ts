import type { Job } from "../../job";

/** A promise only where there was something to wait for. On Hermes an await costs as much as editing an object. */
export type Later<T> = T | Promise<T>;

const STEPS_PER_LOOK = 32;

export function after<T, U>(value: Later<T>, next: (value: T) => Later<U>): Later<U> {
  return value instanceof Promise ? value.then(next) : next(value);
}

/** Takes the steps one after another, with checkpoints. */
export function forEachInTurn(job: Job, count: number, step: (index: number) => Later<void>): Later<void> {
  for (let index = 0; index < count; index++) {
    const waiting = step(index);
    if (waiting || (index % STEPS_PER_LOOK === STEPS_PER_LOOK - 1 && job.isDue()))
      return finishSteps(job, count, step, waiting, index + 1);
  }
}

async function finishSteps(
  job: Job,
  count: number,
  step: (index: number) => Later<void>,
  first: Later<void>,
  next: number,
): Promise<void> {
  await first;
  for (let index = next; index < count; index++) {
    if (job.isDue()) await job.checkpoint();
    const waiting = step(index);
    if (waiting) await waiting;
  }
}

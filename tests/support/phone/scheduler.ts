import { setImmediate } from "node:timers";

/** React Native runs first the task that expires first (SchedulerPriorityUtils.h). */
const TIMEOUT_MS = { immediate: 0, normal: 5000, idle: 300_000 };

const tasks = [];

function runNext() {
  const first = tasks.reduce((best, task) => (task.expiry < best.expiry ? task : best));
  tasks.splice(tasks.indexOf(first), 1);
  first.run();
}

/** Settles in a later task of the JavaScript thread, when one of this priority gets its turn. */
export function turnAt(priority) {
  return new Promise((run) => {
    tasks.push({ expiry: Date.now() + TIMEOUT_MS[priority], run });
    setImmediate(runNext);
  });
}

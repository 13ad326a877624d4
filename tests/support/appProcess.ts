import { setImmediate } from "node:timers/promises";

import { host } from "@/services/platform/host";

/** By then, work that was between two operations has reached the next. */
const TURNS_TO_STOP = 5;

const realCodec = host.codec;
const conversions = [];
let life = {};

const never = () => new Promise(() => undefined);

/** An operation does not take place while the app is dead, and does not answer an app that has died since. */
function mortal(operation) {
  return async (...args) => {
    const caller = life;
    if (!caller) return never();
    return operation(...args).finally(() => life === caller || never());
  };
}

for (const [name, operation] of Object.entries(host.files)) host.files[name] = mortal(operation);
host.pause = mortal(host.pause);

/** Stops the app's work wherever it stands, as the system does with no warning. Modules are not loaded anew. */
export async function killApp() {
  // A codec call works on the files too, so it is left to end, unheard.
  const codec = (host.codec = Object.create(realCodec));
  codec.convert = never;
  await Promise.allSettled(conversions.splice(0));
  life = null;
  for (let turn = 0; turn < TURNS_TO_STOP; turn++) await setImmediate();
  life = {};
  // It is a new one, since calls queue behind those of the same codec that have not answered.
  codec.convert = (...args) => {
    if (host.codec !== codec) return never();
    conversions.push(realCodec.convert(...args));
    return conversions.at(-1).finally(() => host.codec === codec || never());
  };
}

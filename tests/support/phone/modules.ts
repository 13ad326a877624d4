import { copyFile, pathOf } from "./fileSystem";
import { encodeHeic } from "./pictures";
import { turnAt } from "./scheduler";
import { events, isAndroid, later, state, subscribe } from "./state";

const iosSupport = {
  get writesHeic() {
    return state.heicOutput !== null;
  },
  encodeHeic,
  excludeFromBackup: (uri) => void state.excludedFromBackup.push(pathOf(uri)),
  beginBackgroundTask: async () => void (state.hasBackgroundTask = true),
  endBackgroundTask: async () => void (state.hasBackgroundTask = false),
};

const androidSupport = {
  async copyContent(contentUri, targetUri) {
    await state.cloud;
    await later(() => copyFile(contentUri, pathOf(targetUri)));
  },
};

export const phoneSupport = {
  PhoneSupport: { pause: () => later() },
  IosSupport: new Proxy(iosSupport, { get: (target, name) => (isAndroid() ? undefined : target[name]) }),
  AndroidSupport: new Proxy(androidSupport, {
    get: (target, name) => (isAndroid() ? target[name] : undefined),
  }),
};

/** It touches the window only for the first tag and the last. */
export const keepAwake = {
  async activateKeepAwakeAsync(tag) {
    if (state.keepAwakeTags.size === 0) state.screenStaysOn = true;
    state.keepAwakeTags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (state.keepAwakeTags.delete(tag) && state.keepAwakeTags.size === 0) state.screenStaysOn = false;
  },
};

export const hardwareKeyboard = {
  NativeKeyboard: {
    addListener: (name, listener) => subscribe(`keyboard.${name}`, listener),
    async setBindings(bindings) {
      state.bindings = bindings;
    },
  },
};

let keyTimeMs = 0;

/**
 * Presses a key `afterMs` after the last one. Gives whether the app's table took it. It arrives at once, or with
 * `isQueued` when the scheduler lets it: Expo sends events at a lower priority than its answers on iOS.
 */
export function press(key, { command = false, shift = false, afterMs = 1000, isQueued = false } = {}) {
  keyTimeMs += afterMs;
  const binding = state.bindings.find(
    (row) => row.key === key && row.command === command && (key.length === 1 || row.shift === shift),
  );
  // iPadOS does not deliver a command that is greyed in its menu.
  if (!binding || (!isAndroid() && binding.title !== null && !binding.enabled)) return false;
  const event = { id: binding.id, timeMs: keyTimeMs };
  const deliver = () => events.emit("keyboard.onKey", event);
  if (isQueued) void turnAt(isAndroid() ? "immediate" : "normal").then(deliver);
  else deliver();
  return true;
}

/** Not in the order of price, since the stores promise none. */
const PRODUCTS = [
  { productId: "tip.large", title: "Large tip", price: "$9.99" },
  { productId: "tip.small", title: "Small tip", price: "$0.99" },
  { productId: "tip.medium", title: "Medium tip", price: "$2.99" },
];
const OUTCOMES = { succeed: "purchased", cancel: "cancelled", fail: "failed", pend: "pending" };

function askStore(answer) {
  return later(() => {
    if (state.store === "unreachable") throw new Error("The store cannot be reached");
    return state.store === "slow" ? new Promise(() => undefined) : answer;
  });
}

export const tipStore = {
  NativeTipStore: {
    addListener: (name, listener) => subscribe(`tips.${name}`, listener),
    getProducts: (ids) => askStore(PRODUCTS.filter(({ productId }) => ids.includes(productId))),
    purchase: () => askStore(OUTCOMES[state.store]),
  },
};

export function approveLate(productId, transactionId = String(Math.random())) {
  events.emit("tips.onLatePurchase", { productId, transactionId });
}

import { launch } from "./launch";

const row = (id, key, more = {}) => ({
  ...{ id, key, command: false, shift: false, title: null, group: "file", groupTitle: "File" },
  ...{ enabled: true, repeats: false, priority: false, ...more },
});
const TABLE = [
  row("open", "o", { command: true }),
  row("cancel", ".", { command: true }),
  row("close", "Escape"),
  row("down", "ArrowDown", { repeats: true }),
];

function listening(options) {
  const { phone, keyboard } = launch({ isTablet: true, ...options });
  const ids = [];
  keyboard.setBindings(TABLE);
  return { phone, keyboard, ids, stop: keyboard.listen((id) => ids.push(id)) };
}

describe("the keyboard", () => {
  it("reports a key's id until it is stopped", () => {
    const { phone, ids, stop } = listening();
    phone.press("o", { command: true });
    stop();
    phone.press("Escape");
    expect(ids).toEqual(["open"]);
  });

  it("leaves keys alone once its table is empty", () => {
    const { phone, keyboard } = listening();
    keyboard.setBindings([]);
    expect(phone.press("o", { command: true })).toBe(false);
  });

  it("drops a key whose row has just left the table", () => {
    const { phone, keyboard, ids } = listening();
    keyboard.setBindings([]);
    phone.bindings = TABLE;
    phone.press("Escape");
    expect(ids).toEqual([]);
  });

  it("takes ⌘. and its echo as Escape for one press on iPadOS", () => {
    const { phone, ids } = listening();
    phone.press(".", { command: true });
    phone.press("Escape", { afterMs: 20 });
    phone.press("Escape", { afterMs: 250 });
    expect(ids).toEqual(["cancel", "close"]);
  });

  it("fires a held ⌘. once on iPadOS 18, also where it arrives as Escape", () => {
    const { phone, ids } = listening({ version: "18.5" });
    phone.press(".", { command: true });
    phone.press("Escape", { afterMs: 400 });
    phone.press(".", { command: true, afterMs: 100 });
    expect(ids).toEqual(["cancel"]);
  });

  it("fires a held key once on iPadOS 18, unless its row repeats", () => {
    const { phone, ids } = listening({ version: "18.5" });
    const hold = (key, command) =>
      [1000, 400, 100, 100].forEach((afterMs) => phone.press(key, { command, afterMs }));
    hold("o", true);
    hold("o", true);
    hold("ArrowDown", false);
    expect(ids).toEqual(["open", "open", "down", "down", "down", "down"]);
  });

  it.each(["ios", "android"])("keeps quick presses where %s drops repeats itself", (platform) => {
    const { phone, ids } = listening({ platform });
    phone.press("o", { command: true });
    phone.press("o", { command: true, afterMs: 100 });
    expect(ids).toEqual(["open", "open"]);
  });
});

describe("the device", () => {
  it.each(["ios", "android"])("stays a tablet in a narrow window on %s", (platform) => {
    const { device } = launch({ platform, isTablet: true });
    const { Dimensions } = jest.requireActual("react-native");
    Dimensions.set({ window: { width: 320, height: 1180 }, screen: Dimensions.get("screen") });
    expect([device.isTablet(), device.commandKey]).toEqual([true, platform === "ios" ? "⌘" : "Ctrl"]);
  });

  it("follows a foldable as it opens and closes", () => {
    const { phone, device } = launch({ platform: "android" });
    const seen = [device.isTablet()];
    device.watch(() => seen.push(device.isTablet()));
    phone.setTablet(true);
    phone.setTablet(false);
    expect(seen).toEqual([false, true, false]);
  });
});

import { screen } from "@/tests/support/app";

import { render } from "@testing-library/react-native";
import { SafeAreaCornerAdaptedInsetsContext } from "react-native-safe-area-context";

import { Page } from "@/components/base/Page";
import { guardTap } from "@/services/ui/tapGuard";

test("a second tap that lands before the shield is drawn does nothing, unless it is elsewhere", () => {
  const acted = [];
  const taps = [
    ["first", { pageX: 200, pageY: 700 }],
    ["on the same spot", { pageX: 210, pageY: 690 }],
    ["by a screen reader", {}],
    ["on the next row", { pageX: 200, pageY: 650 }],
  ];
  for (const [name, nativeEvent] of taps) guardTap(() => acted.push(name))({ nativeEvent });
  expect(acted).toEqual(["first", "by a screen reader", "on the next row"]);
});

test.each([
  ["Back", undefined, { paddingTop: 50 }],
  ["a tab's header", "Subtitle", { marginTop: 52 }],
])("%s stands below the controls of an iPadOS window", async (_, subtitle, style) => {
  const corners = { vertical: { top: 44, left: 0, right: 0, bottom: 0 } };
  await render(
    <SafeAreaCornerAdaptedInsetsContext value={corners}>
      <Page title="Title" subtitle={subtitle} />
    </SafeAreaCornerAdaptedInsetsContext>,
  );
  expect(screen.getByText("Title").parent).toHaveStyle(style);
});

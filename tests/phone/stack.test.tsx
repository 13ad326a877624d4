import { addFiles, batchEnds, install, screen, tap } from "@/tests/support/app";

import { textFile } from "@/tests/support/everydayFiles";

it("on iOS 26, a pushed screen goes back only by a swipe from the edge", async () => {
  const phone = await install({ platform: "ios", version: "26.0" });
  await addFiles(phone, [await textFile("a.pdf")]);
  await tap(/^Start/);
  await batchEnds();
  const screens = screen.container.queryAll(({ type, props }) => type === "RNSScreen" && props.screenId);
  expect(screens.length).toBeGreaterThan(1);
  for (const { props } of screens) {
    expect([props.fullScreenSwipeEnabled, props.gestureEnabled ?? true]).toEqual(["false", true]);
  }
});

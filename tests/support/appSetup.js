jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ getRandomBytes: require("node:crypto").randomBytes }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("expo-localization", () => {
  const getLocales = () => [{ languageCode: "en" }];
  return { getLocales, useLocales: getLocales };
});
// Nothing is laid out here, so a list is told that it has room for about twenty rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(2000),
    measureFirstChildLayout: sized(2000),
    measureItemLayout: sized(100),
  };
});

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-pdf", () => "Pdf");
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

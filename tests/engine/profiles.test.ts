import { parseTargetMb, PROFILES } from "@/engine/profiles";

describe("a typed target size", () => {
  test.each([
    ["5", 5_000_000],
    ["0.05", 50_000],
    ["1,5", 1_500_000],
    [".5", 500_000],
    ["2.", 2_000_000],
    [" 10\u00a0", 10_000_000],
    ["0,125", 125_000],
    ["1.005000", 1_005_000],
    ["1500", 1_500_000_000],
  ])("%j is %d bytes", (text, bytes) => {
    expect(parseTargetMb(text)).toBe(bytes);
  });

  test.each(["", "  "])("%j is no target", (text) => {
    expect(parseTargetMb(text)).toBeNull();
  });

  test.each(["0", "0,0", "0.0000001", "-1", ".", ",", "1.2.3", "1e3", "0x10", "five", "1 5", "9".repeat(30)])(
    "%j is refused",
    (text) => expect(parseTargetMb(text)).toBeUndefined(),
  );

  test.each(["1,500", "1.500", "250.000"])(
    "%j is not guessed, as it may hold a thousands separator",
    (text) => {
      expect(parseTargetMb(text)).toBeUndefined();
    },
  );
});

test("the profiles are the specification's", () => {
  expect(PROFILES).toMatchObject({
    high: { id: "high", jpegQuality: 0.85, maxImageLongSide: 4096, pdfImageDpi: 200 },
    balanced: { id: "balanced", jpegQuality: 0.7, maxImageLongSide: 2560, pdfImageDpi: 150 },
    small: { id: "small", jpegQuality: 0.5, maxImageLongSide: 1600, pdfImageDpi: 100 },
  });
});

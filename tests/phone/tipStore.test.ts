import { launch } from "./launch";

it("lists the three tips cheapest first", async () => {
  const products = await launch().tipStore.getProducts();
  expect(products.map(({ price }) => price)).toEqual(["$0.99", "$2.99", "$9.99"]);
});

it("rejects when the store is unreachable or knows no tip", async () => {
  await expect(launch({ store: "unreachable" }).tipStore.getProducts()).rejects.toThrow("cannot be reached");
  const { tipStore } = launch();
  jest.spyOn(jest.requireMock("@/modules/tip-store").NativeTipStore, "getProducts").mockResolvedValueOnce([]);
  await expect(tipStore.getProducts()).rejects.toThrow("no tips");
});

it.each([
  ["succeed", "purchased"],
  ["cancel", "cancelled"],
  ["pend", "pending"],
  ["fail", "failed"],
  ["unreachable", "failed"],
])("ends a purchase that the store answers with %s as %s", async (store, outcome) => {
  expect(await launch({ store }).tipStore.purchase("tip.small")).toBe(outcome);
});

it("reports each late purchase once", () => {
  const { phone, watchLatePurchases } = launch();
  const landed = [];
  watchLatePurchases((productId) => landed.push(productId));
  for (const transactionId of ["1", "1", "2"]) phone.approveLate("tip.small", transactionId);
  expect(landed).toEqual(["tip.small", "tip.small"]);
});

import { isolateSignedNumbers } from "../../../../src/core/i18n/isolateSignedNumbers";

it.each(["+١", "−۲۴", "+90"])("isolates %s in right-to-left text", (number) => {
  expect(isolateSignedNumbers(`${number} د`)).toBe(`\u2066${number}\u2069 د`);
});

it("leaves left-to-right text unchanged", () => {
  expect(isolateSignedNumbers("+1 min")).toBe("+1 min");
});

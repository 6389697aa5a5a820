import { typesetSums } from "../../../../src/core/i18n/typesetSums";

it("puts a left-to-right mark between Arabic-Indic operands", () => {
  expect(typesetSums("٦٦ − ١٩")).toBe("٦٦\u200e\u00a0−\u00a0١٩");
});

it.each([
  ["Say 66 − 19", "Say 66\u00a0−\u00a019"],
  ["۶۶ − ۱۹", "۶۶\u00a0−\u00a0۱۹"],
])("keeps the sum in %s on one line", (text, expected) => {
  expect(typesetSums(text)).toBe(expected);
});

it("leaves numbers without an operator unchanged", () => {
  expect(typesetSums("٦٦ ١٩")).toBe("٦٦ ١٩");
});

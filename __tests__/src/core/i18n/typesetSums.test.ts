import { typesetSums } from "../../../../src/core/i18n/typesetSums";

it("puts a left-to-right mark between Arabic-Indic operands", () => {
  expect(typesetSums("٦٦ − ١٩")).toBe("٦٦\u200e − ١٩");
});

it.each(["66 − 19", "۶۶ − ۱۹", "٦٦ ١٩"])("leaves %s unchanged", (text) => {
  expect(typesetSums(text)).toBe(text);
});

import { normalizeDigits } from "@wakeline/common/text/normalizeDigits";

it.each([
  "arab",
  "arabext",
  "deva",
  "beng",
  "guru",
  "tamldec",
  "thai",
  "mymr",
  "khmr",
  "fullwide",
  "adlm",
  "mathmono",
])("converts %s digits", (numberingSystem) => {
  const text = (1234567890).toLocaleString(`en-u-nu-${numberingSystem}`, { useGrouping: false });

  expect(normalizeDigits(text)).toBe("1234567890");
});

it("leaves other characters unchanged", () => {
  expect(normalizeDigits("Café ٠٦:45 五")).toBe("Café 06:45 五");
});

import { joinDetails } from "../../../../src/core/i18n/joinDetails";

it("omits empty details", () => {
  expect(joinDetails([false, "Every day", "", null, "Work"])).toBe("Every day · Work");
});

it("separates details in Arabic script with a comma", () => {
  expect(joinDetails(["غدًا", "٥:٠٢"])).toBe("غدًا، ٥:٠٢");
});

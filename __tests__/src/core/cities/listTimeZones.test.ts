import { listTimeZones } from "../../../../src/core/cities/listTimeZones";

describe("listTimeZones", () => {
  it("lists the country's own zones first", async () => {
    const timeZones = await listTimeZones("MY");

    expect(timeZones.slice(0, 3).map(({ id }) => id)).toEqual([
      "Asia/Kuala_Lumpur",
      "Asia/Kuching",
      "Africa/Abidjan",
    ]);
  });
});

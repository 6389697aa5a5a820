import fc from "fast-check";

import {
  MAX_COORDINATES_LENGTH,
  parseCoordinates,
} from "../../../../src/core/cities/parseCoordinates";

const PROPERTY_OPTIONS = { seed: 21, numRuns: 3000 };

function buildResult(lat: number, lng: number) {
  return { isOk: true, coordinates: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) } };
}

/** Each formats an angle given in arcseconds, with its hemisphere letter. */
const NOTATIONS: ((arcseconds: number, letter: string) => string)[] = [
  (arcseconds) => (arcseconds / 3600).toFixed(6),
  (arcseconds) => (arcseconds / 3600).toFixed(6).replace(".", ","),
  (arcseconds, letter) => `${Math.abs(arcseconds / 3600).toFixed(6)}° ${letter}`,
  (arcseconds, letter) => {
    const magnitude = Math.abs(arcseconds);
    return `${letter} ${Math.floor(magnitude / 3600)} ${((magnitude % 3600) / 60).toFixed(4)}`;
  },
  (arcseconds, letter) => {
    const minutes = Math.floor(Math.abs(arcseconds) / 60);
    return `${Math.floor(minutes / 60)}°${minutes % 60}′${Math.abs(arcseconds) % 60}″${letter}`;
  },
];

describe("parseCoordinates", () => {
  it.each([
    "-33.5",
    " −33,5 ",
    "33.5 S",
    "s33.5",
    "-33.5 s",
    "33.5° south",
    "33°30'S",
    "33º 30’ S",
    `33°30'00"S`,
    "33°30′0″ S",
    "-33 30",
    "-33:30:00",
    "-٣٣٫٥",
    "-۳۳.۵",
    "－３３．５",
    "\u200e-33.5",
    "Latitude: -33.5",
  ])("reads the latitude %j as -33.5", (latText) => {
    expect(parseCoordinates(latText, "18")).toEqual(buildResult(-33.5, 18));
  });

  it.each([
    "51.5, -0.25",
    "51.5,-0.25",
    "51.5 -0.25",
    "51,5 -0,25",
    "51,5; -0,25",
    "51,5,-0,25",
    "(51.5, -0.25)",
    "51.5\n-0.25",
    "51.5N0.25W",
    "N 51.5 W 0.25",
    "0.25 W, 51.5 N",
    "51°30′N 0°15′W",
    "51 30 -0 15",
    "51.5, 0°15'W",
    "٥١٫٥، -٠٫٢٥",
    "lng: -0.25, lat: 51.5",
    "geo:51.5,-0.25?z=11",
    "https://maps.example/place/London/@51.5,-0.25,12z",
  ])("reads the pasted pair %j", (text) => {
    expect(parseCoordinates(text)).toEqual(buildResult(51.5, -0.25));
  });

  it("reads a pair pasted into the longitude field", () => {
    expect(parseCoordinates("", "21, 39")).toEqual(buildResult(21, 39));
  });

  it.each([
    ["", "", "missing", "lat"],
    ["51.5", " ", "missing", "lng"],
    ["", "10.5", "missing", "lat"],
    ["90.1", "0", "outOfRange", "lat"],
    ["0", "-180.1", "outOfRange", "lng"],
    ["151.2, -33.9", "", "outOfRange", "lat"],
    ["51°60'", "0", "minutesOutOfRange", "lat"],
    ["-33 N", "0", "conflictingSign", "lat"],
    ["10 E", "50 N", "wrongAxis", "lat"],
    ["50 N, 10 S", "", "wrongAxis", "lng"],
    ["51,5", "", "ambiguous", "lat"],
    ["51,5,10", "", "ambiguous", "lat"],
    ["51 30", "", "ambiguous", "lat"],
    ["London", "", "invalidFormat", "lat"],
    ["1e3", "5", "invalidFormat", "lat"],
    ["51.5", "1.2.3", "invalidFormat", "lng"],
  ])("rejects %j and %j as %s", (latText, lngText, cause, axis) => {
    expect(parseCoordinates(latText, lngText)).toEqual({ isOk: false, cause, axis });
  });

  it("rejects text past the length limit", () => {
    expect(parseCoordinates("1".repeat(MAX_COORDINATES_LENGTH + 1))).toMatchObject({
      cause: "tooLong",
    });
  });

  it("reads back any point in any notation and digit script", () => {
    const pointArbitrary = fc.record({
      lat: fc.integer({ min: -90 * 3600, max: 90 * 3600 }),
      lng: fc.integer({ min: -180 * 3600, max: 180 * 3600 }),
      formatAngle: fc.constantFrom(...NOTATIONS),
      separator: fc.constantFrom(" ", ", ", ",", ";", " / "),
      zeroCodePoint: fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xff10),
    });

    fc.assert(
      fc.property(pointArbitrary, ({ lat, lng, formatAngle, separator, zeroCodePoint }) => {
        const text = [formatAngle(lat, lat < 0 ? "S" : "N"), formatAngle(lng, lng < 0 ? "W" : "E")]
          .join(separator)
          .replace(/\d/g, (digit) => String.fromCodePoint(zeroCodePoint + Number(digit)));

        expect(parseCoordinates(text)).toEqual(buildResult(lat / 3600, lng / 3600));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("returns a cause or a point on Earth for any text", () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: fc.constantFrom(..."0159 .,;-°'\"NSEW") }),
      fc.string({ unit: "binary" }),
      fc.constant(""),
    );

    fc.assert(
      fc.property(textArbitrary, textArbitrary, (latText, lngText) => {
        const result = parseCoordinates(latText, lngText);
        return (
          !result.isOk ||
          (Math.abs(result.coordinates.lat) <= 90 && Math.abs(result.coordinates.lng) <= 180)
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

import { screen } from "@testing-library/react-native";

import type { PrayerConfig } from "../../src/models/PrayerConfig";
import { buildPrayerConfig, PRAYER_LOCATIONS } from "../../test/prayer/buildPrayerConfig";
import { chooseCity, getStoredPrayerConfig, openPrayerTab } from "../../test/prayer/prayerActions";
import type { RenderedApp } from "../../test/renderApp";
import { rejectOperation } from "../../test/wake/faults";

async function openCitySearch(config: PrayerConfig | null = null) {
  const app = await openPrayerTab(config);
  await app.press(config === null ? "Choose your city" : /^Location/);
  return app;
}

describe("the city search", () => {
  it("shows a result with its region and country", async () => {
    const app = await openCitySearch();

    await app.typeText("Search for a city", " KARACHI ");

    expect(screen.getByRole("button", { name: "Karachi" })).toHaveTextContent(/Sindh · Pakistan/);
  });

  it("completes set-up with the country's defaults", async () => {
    const app = await openCitySearch();

    await chooseCity(app, "Karachi");

    expect(screen.getByRole("button", { name: "Location, Karachi" })).toBeOnTheScreen();
    expect(getStoredPrayerConfig(app)).toMatchObject({ method: "karachi", asrSchool: "hanafi" });
  });

  it("says when nothing matches", async () => {
    const app = await openCitySearch();

    await app.typeText("Search for a city", "zzqqxxjj");

    expect(screen.getByText(/^Nothing found/)).toBeOnTheScreen();
  });

  it("stays open when the city cannot be saved", async () => {
    const app = await openCitySearch();
    app.phone.storage.setItem = rejectOperation;

    await chooseCity(app, "Karachi");

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Search for a city")).toHaveDisplayValue("Karachi");
  });
});

describe("typed coordinates", () => {
  async function typeCoordinates(latText: string, lngText: string) {
    const app = await openCitySearch();
    await app.press("Enter coordinates");
    await app.typeText("Latitude", latText);
    await app.typeText("Longitude", lngText);
    return app;
  }

  async function chooseOption(app: RenderedApp, title: string, optionName: string) {
    await app.press(title);
    await app.typeText("Search", optionName);
    await app.press(optionName, "radio");
  }

  it.each([
    ["33°45′S", "١٨,٥"],
    ["-33.75, 18.5", ""],
  ])("saves %j and %j with the nearest city's zone and country", async (latText, lngText) => {
    const app = await typeCoordinates(latText, lngText);

    await app.press("Save");

    expect(getStoredPrayerConfig(app).location).toMatchObject({
      lat: -33.75,
      lng: 18.5,
      timeZone: "Africa/Johannesburg",
      countryCode: "ZA",
    });
  });

  it.each([
    ["Enter a number from -180 to 180.", "51", "181"],
    ["This could be one value or two. Fill in both fields.", "51,5", ""],
    ["Too long. The character limit is 500.", "1".repeat(501), "0"],
  ])("refuses input with the message %j", async (expectedMessage, latText, lngText) => {
    const app = await typeCoordinates(latText, lngText);

    await app.press("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(getStoredPrayerConfig(app)).toBeNull();
  });

  it("shows the zone and the country before saving", async () => {
    await typeCoordinates("59.91", "10.75");

    expect(screen.getByRole("button", { name: "Time zone" })).toHaveTextContent(/Europe\/Oslo/);
    expect(screen.getByRole("button", { name: "Country" })).toHaveTextContent(/Norway/);
  });

  it("takes the method from a chosen country", async () => {
    const app = await typeCoordinates("59.12", "11.39");

    await chooseOption(app, "Country", "Sweden");
    await app.press("Save");

    expect(getStoredPrayerConfig(app).method).toBe("sweden");
  });

  it.each([
    ["keeps a chosen zone after a small correction", "59.1", "Europe/Helsinki"],
    ["drops a chosen zone after a move elsewhere", "44.5", "Europe/Rome"],
  ])("%s", async (_behavior, latText, expectedTimeZone) => {
    const app = await typeCoordinates("59.12", "11.39");
    await chooseOption(app, "Time zone", "Europe/Helsinki");

    await app.typeText("Latitude", latText);
    await app.press("Save");

    expect(getStoredPrayerConfig(app).location.timeZone).toBe(expectedTimeZone);
  });

  it("keeps the stored location when the form is saved unchanged", async () => {
    const location = { ...PRAYER_LOCATIONS.oslo, timeZone: "Europe/Helsinki" };
    const app = await openCitySearch(buildPrayerConfig("oslo", { location }));
    await app.press("Enter coordinates");

    await app.press("Save");

    expect(screen.getByRole("timer")).toBeOnTheScreen();
    expect(getStoredPrayerConfig(app).location).toMatchObject(location);
  });

  it("accepts a pair that is pasted over stored coordinates", async () => {
    const app = await openCitySearch(buildPrayerConfig("oslo"));
    await app.press("Enter coordinates");

    await app.typeText("Latitude", "21.42, 39.83");
    await app.press("Save");

    expect(getStoredPrayerConfig(app).location).toMatchObject({ lat: 21.42, lng: 39.83 });
  });

  it("asks before it discards the input", async () => {
    const app = await typeCoordinates("59.91", "");

    await app.press("Back");

    expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });
});

describe("the clock difference notice", () => {
  it("names the difference and leads to the city search", async () => {
    const app = await openPrayerTab(buildPrayerConfig("karachi"), { timeZone: "Asia/Kolkata" });
    expect(screen.getByText(/clock differs by 30 min/)).toBeOnTheScreen();

    await app.press("Change city");

    expect(screen.getByLabelText("Search for a city")).toBeOnTheScreen();
  });

  it("is absent in another zone with the same UTC offset", async () => {
    await openPrayerTab(buildPrayerConfig("oslo"), { timeZone: "Europe/Paris" });

    expect(screen.queryByText(/clock differs/)).toBeNull();
  });
});

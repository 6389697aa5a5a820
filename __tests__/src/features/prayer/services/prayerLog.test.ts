import { listDates } from "../../../../../src/core/time/localDate";
import {
  getDonePrayers,
  toggleLoggedPrayer,
} from "../../../../../src/features/prayer/services/prayerLog";
import {
  MAX_PRAYER_LOG_ENTRY_COUNT,
  type PrayerLogEntry,
} from "../../../../../src/models/PrayerLog";

const buildEntry = (date: string): PrayerLogEntry => ({ date, done: ["fajr"] });

describe("toggleLoggedPrayer", () => {
  it("removes an entry when its last prayer is unticked", () => {
    expect(toggleLoggedPrayer([buildEntry("2027-01-11")], "2027-01-11", "fajr")).toEqual([]);
  });

  it("evicts the least recently edited entry from a full log", () => {
    const log = listDates("2026-01-01", MAX_PRAYER_LOG_ENTRY_COUNT).map(buildEntry);

    expect(toggleLoggedPrayer(log, "2027-01-11", "fajr")).toEqual([
      ...log.slice(1),
      buildEntry("2027-01-11"),
    ]);
  });

  it("keeps other entries when the date is years ahead", () => {
    const log = toggleLoggedPrayer([buildEntry("2027-01-11")], "2037-01-11", "isha");

    expect(getDonePrayers(log, "2027-01-11")).toEqual(["fajr"]);
  });
});

import { STANDARD_CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { TEST_TYPES } from "@wakeline/common/challenge/testTypes";

import { progressAtom } from "../../../../src/atoms/progress";
import { acknowledgeUnlocks, getNewUnlocks } from "../../../../src/core/progress/achievements";
import { getWeekday, listDates } from "../../../../src/core/time/localDate";
import { changeProgress } from "../../../../src/features/collection/services/progressQueue";
import { saveMorning } from "../../../../src/features/collection/services/saveMorning";
import {
  buildGivenUpMorning,
  buildMorning,
  buildTwoStarMorning,
} from "../../../../test/builders/buildMorning";
import { startHistoryServices } from "../../../../test/collection/startHistoryServices";
import { createFakeStorage } from "../../../../test/fakes/createFakeStorage";

const WEEKDAY_DATES = listDates("2027-01-04", 280).filter(
  (date) => ![0, 6].includes(getWeekday(date)),
);

/**
 * Returns the versions in which a morning is saved. Morning 4 is given up. Otherwise an odd morning
 * earns a third star by its proof, and an even one earns two. The test changes every 3 mornings,
 * and the caller every 4.
 */
function listVersions(date: string, index: number) {
  const fields = {
    date,
    testType: TEST_TYPES[Math.floor(index / 3) % TEST_TYPES.length],
    callerId: STANDARD_CALLER_IDS[Math.floor(index / 4) % STANDARD_CALLER_IDS.length],
  };
  const morningNumber = index + 1;
  if (morningNumber === 4) return [buildGivenUpMorning(fields)];
  if (morningNumber % 2 === 0) return [buildTwoStarMorning(fields)];
  return [buildTwoStarMorning(fields), buildMorning(fields)];
}

/** Returns what each morning's result reveals. The app restarts every morning. */
async function simulateMornings() {
  const storage = createFakeStorage();
  const results = [];
  for (const [index, date] of WEEKDAY_DATES.entries()) {
    const services = await startHistoryServices(storage);
    for (const morning of listVersions(date, index)) await saveMorning(services, morning);
    results.push({ morningNumber: index + 1, ...getNewUnlocks(services.store.get(progressAtom)) });
    await changeProgress(services, acknowledgeUnlocks);
  }
  return { results, progress: storage.getDocument("progress") };
}

describe("200 weekday mornings", () => {
  let simulation: Awaited<ReturnType<typeof simulateMornings>>;

  beforeAll(async () => {
    simulation = await simulateMornings();
  });

  it("add 10 XP for each star", () => {
    expect(simulation.progress).toMatchObject({ morningCount: 200, xp: (100 * 3 + 99 * 2) * 10 });
  });

  it("unlock the rewards of levels 2 to 25 at every third star", () => {
    const morningNumbers = [
      1, 3, 5, 6, 7, 8, 9, 11, 12, 13, 14, 15, 17, 18, 19, 20, 21, 23, 24, 25, 26, 27, 29, 30,
    ];

    const unlocks = simulation.results.flatMap(({ morningNumber, rewards }) =>
      rewards.map(({ level }) => [level, morningNumber]),
    );

    expect(unlocks).toEqual(
      morningNumbers.map((morningNumber, index) => [index + 2, morningNumber]),
    );
  });

  it("unlock each badge once, at its milestone", () => {
    const unlocks = simulation.results.flatMap(({ morningNumber, badgeIds }) =>
      badgeIds.map((badgeId) => [badgeId, morningNumber]),
    );

    expect(unlocks).toEqual([
      ["firstMorning", 1],
      ["sevenDayStreak", 11],
      ["thirtyStars", 13],
      ["allTests", 13],
      ["tenPerfectMornings", 19],
      ["sixCallers", 21],
      ["hundredMornings", 100],
    ]);
  });

  it("unlock each clock tier once, without counting the given-up morning", () => {
    const unlocks = simulation.results
      .filter(({ clockTier }) => clockTier !== null)
      .map(({ morningNumber, clockTier }) => [clockTier, morningNumber]);

    expect(unlocks).toEqual([
      ["bronze", 8],
      ["silver", 31],
      ["gold", 91],
      ["diamond", 181],
    ]);
  });
});

import { lastMorningAtom, progressAtom } from "../../../../../src/atoms/progress";
import { saveMorning } from "../../../../../src/features/collection/services/saveMorning";
import type { Morning } from "../../../../../src/models/Morning";
import {
  buildGivenUpMorning,
  buildMorning,
  buildTwoStarMorning,
} from "../../../../../test/builders/buildMorning";
import { buildHistoryDocuments } from "../../../../../test/collection/buildHistoryDocuments";
import { startHistoryServices } from "../../../../../test/collection/startHistoryServices";
import { createFakeStorage } from "../../../../../test/fakes/createFakeStorage";

async function saveMornings(mornings: Morning[], storage = createFakeStorage()) {
  const services = await startHistoryServices(storage);
  for (const morning of mornings) await saveMorning(services, morning);
  return { storage, store: services.store };
}

it("stores a morning under its month", async () => {
  const morning = buildMorning({ date: "2027-03-05" });

  const { storage } = await saveMornings([morning]);

  expect(storage.getDocument("mornings/2027-03")).toEqual([morning]);
});

it.each([
  [0, buildGivenUpMorning()],
  [20, buildTwoStarMorning()],
  [30, buildMorning()],
])("adds %i XP, at 10 for each star", async (xp, morning) => {
  const { storage } = await saveMornings([morning]);

  expect(storage.getDocument("progress").xp).toBe(xp);
});

it.each([
  ["twice", [buildMorning(), buildMorning()]],
  ["again with its third star", [buildTwoStarMorning(), buildMorning()]],
  ["again as passed after a give-up", [buildGivenUpMorning(), buildMorning()]],
  ["again in an outdated version", [buildMorning(), buildTwoStarMorning()]],
])("counts each star once when a morning is saved %s", async (_description, mornings) => {
  const { storage: expected } = await saveMornings([buildMorning()]);

  const { storage } = await saveMornings(mornings);

  expect(storage.items).toEqual(expected.items);
});

it("counts a morning once when two saves overlap", async () => {
  const services = await startHistoryServices(createFakeStorage());

  await Promise.all([saveMorning(services, buildMorning()), saveMorning(services, buildMorning())]);

  expect(services.store.get(progressAtom)).toMatchObject({ xp: 30, morningCount: 1 });
});

it("keeps the last morning when an earlier one gains its third star", async () => {
  const laterMorning = buildMorning({ date: "2027-02-01" });

  const { store } = await saveMornings([buildTwoStarMorning(), laterMorning, buildMorning()]);

  expect(store.get(lastMorningAtom)).toEqual(laterMorning);
});

it("reads no month but the morning's own", async () => {
  const storage = createFakeStorage(buildHistoryDocuments([buildMorning({ date: "2026-12-31" })]));
  const services = await startHistoryServices(storage);
  const getItem = jest.spyOn(storage, "getItem");

  await saveMorning(services, buildMorning({ date: "2027-01-01" }));

  expect(new Set(getItem.mock.calls.flat())).toEqual(new Set(["mornings/2027-01"]));
});

it("writes nothing while the progress is unreadable", async () => {
  const storage = createFakeStorage(buildHistoryDocuments([], { xp: 500 }));
  const itemsBefore = new Map(storage.items);
  jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("I/O error"));

  await expect(saveMornings([buildMorning()], storage)).rejects.toThrow("cannot be written");

  expect(storage.items).toEqual(itemsBefore);
});

describe("after a failed write", () => {
  const MORNINGS = [
    buildTwoStarMorning({ date: "2027-01-31" }),
    buildMorning({ date: "2027-02-01" }),
    buildMorning({ date: "2027-01-31" }),
  ];
  const WRITE_COUNT = 9;
  const FAILURES = Array.from({ length: WRITE_COUNT }, (_, writeIndex) =>
    [false, true].flatMap((isStored) =>
      [false, true].map((restarts) => ({ writeIndex, isStored, restarts })),
    ),
  ).flat();

  /** With `isStored`, the failing write reaches the disk but is never confirmed. */
  function createFailingStorage({ writeIndex, isStored }: (typeof FAILURES)[number]) {
    const storage = createFakeStorage();
    let writeCount = 0;
    return {
      ...storage,
      async setItem(key: string, value: string) {
        const shouldFailWrite = writeCount++ === writeIndex;
        if (!shouldFailWrite || isStored) await storage.setItem(key, value);
        if (shouldFailWrite) throw new Error("Disk full");
      },
    };
  }

  it("has a case below for every write", async () => {
    const storage = createFakeStorage();
    const setItem = jest.spyOn(storage, "setItem");

    await saveMornings(MORNINGS, storage);

    expect(setItem).toHaveBeenCalledTimes(WRITE_COUNT);
  });

  it.each(FAILURES)("ends with the same data once retried: %j", async (failure) => {
    const { storage: expected } = await saveMornings(MORNINGS);
    const storage = createFailingStorage(failure);
    let services = await startHistoryServices(storage);

    for (const morning of MORNINGS) {
      await saveMorning(services, morning).catch(async () => {
        if (failure.restarts) services = await startHistoryServices(storage);
        await saveMorning(services, morning);
      });
    }

    for (const key of expected.items.keys()) {
      expect(storage.getDocument(key)).toEqual(expected.getDocument(key));
    }
  });
});

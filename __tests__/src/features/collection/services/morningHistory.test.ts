import { listDates } from "../../../../../src/core/time/localDate";
import { listRecentMornings } from "../../../../../src/features/collection/services/morningHistory";
import type { Progress } from "../../../../../src/models/Progress";
import { buildMorning } from "../../../../../test/builders/buildMorning";
import { buildHistoryDocuments } from "../../../../../test/collection/buildHistoryDocuments";
import { startHistoryServices } from "../../../../../test/collection/startHistoryServices";
import { createFakeStorage } from "../../../../../test/fakes/createFakeStorage";

async function startWithHistory(dates: string[], progress?: Partial<Progress>) {
  const mornings = dates.map((date) => buildMorning({ date }));
  const storage = createFakeStorage(buildHistoryDocuments(mornings, progress));
  return { storage, services: await startHistoryServices(storage) };
}

it("lists nothing for a new user", async () => {
  const { services } = await startWithHistory([]);

  expect(await listRecentMornings(services, 7)).toEqual([]);
});

it("lists the newest mornings first, across months without any", async () => {
  const { services } = await startWithHistory([
    "2025-06-01",
    "2025-06-02",
    "2027-01-01",
    "2027-01-02",
  ]);

  const mornings = await listRecentMornings(services, 3);

  expect(mornings.map(({ date }) => date)).toEqual(["2027-01-02", "2027-01-01", "2025-06-02"]);
});

it("lists a counted morning that has not reached the history yet", async () => {
  const { services } = await startWithHistory([], { unarchivedMorning: buildMorning() });

  expect(await listRecentMornings(services, 7)).toEqual([buildMorning()]);
});

it("reads only the months that it needs from ten years", async () => {
  const { services, storage } = await startWithHistory(listDates("2017-01-05", 3_650));
  const getItem = jest.spyOn(storage, "getItem");

  await listRecentMornings(services, 7);

  expect(getItem.mock.calls.flat()).toEqual(["mornings/2027-01", "mornings/2026-12"]);
});

import { listDates } from "../../../../../src/core/time/localDate";
import { recoverProgress } from "../../../../../src/features/collection/services/recoverProgress";
import { saveMorning } from "../../../../../src/features/collection/services/saveMorning";
import { buildMorning } from "../../../../../test/builders/buildMorning";
import { buildHistoryDocuments } from "../../../../../test/collection/buildHistoryDocuments";
import { startHistoryServices } from "../../../../../test/collection/startHistoryServices";
import { createFakeStorage } from "../../../../../test/fakes/createFakeStorage";

const DOCUMENTS = buildHistoryDocuments(
  listDates("2026-11-01", 40).map((date) => buildMorning({ date })),
);

async function startWithCorruptProgress() {
  const storage = createFakeStorage({ ...DOCUMENTS, progress: { xp: "corrupt" } });
  return { storage, services: await startHistoryServices(storage) };
}

it("rebuilds a corrupt progress record from the history", async () => {
  const { services, storage } = await startWithCorruptProgress();

  await recoverProgress(services);

  expect(storage.getDocument("progress")).toEqual(DOCUMENTS.progress);
});

it("counts a morning once if it was saved before the recovery", async () => {
  const { services, storage } = await startWithCorruptProgress();
  await saveMorning(services, buildMorning());

  await recoverProgress(services);

  expect(storage.getDocument("progress").xp).toBe(41 * 30);
});

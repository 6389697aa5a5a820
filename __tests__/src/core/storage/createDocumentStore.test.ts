import { z } from "zod";

import { createDocumentStore } from "../../../../src/core/storage/createDocumentStore";
import { defineCollection } from "../../../../src/core/storage/documents";
import { createFakeStorage } from "../../../../test/fakes/createFakeStorage";

const numbers = defineCollection("numbers", z.number());

function createFixture(data: unknown) {
  const storage = createFakeStorage({ numbers: data });
  return { storage, documents: createDocumentStore(storage, jest.fn()) };
}

afterEach(() => jest.useRealTimers());

it("returns the default for a missing key", async () => {
  const documents = createDocumentStore(createFakeStorage(), jest.fn());

  expect(await documents.read(numbers)).toEqual([]);
});

it("loads the valid neighbors of an invalid record", async () => {
  const { documents } = createFixture([1, "two", 3]);

  expect(await documents.read(numbers)).toEqual([1, 3]);
});

it("moves an invalid record to quarantine once", async () => {
  const { documents, storage } = createFixture([1, "two"]);

  await documents.read(numbers);
  await documents.read(numbers);

  expect(storage.getDocument("quarantine/numbers")).toEqual(["two"]);
});

it("keeps the text of a key that is not JSON in quarantine", async () => {
  const { documents, storage } = createFixture([]);
  storage.items.set("numbers", '{"version":1,"da');

  await documents.read(numbers);

  expect(storage.getDocument("quarantine/numbers")).toEqual(['{"version":1,"da']);
});

it("leaves a key unchanged when the quarantine cannot be written", async () => {
  const { documents, storage } = createFixture([1, "two"]);
  jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("disk full"));

  await expect(documents.read(numbers)).rejects.toThrow("disk full");

  expect(storage.getDocument("numbers")).toEqual([1, "two"]);
});

it("refuses to update a key of an unknown version", async () => {
  const { documents, storage } = createFixture([]);
  storage.items.set("numbers", '{"version":2,"data":[1]}');

  await expect(documents.update(numbers, () => [])).rejects.toThrow("received 2");
});

it("applies concurrent updates in order", async () => {
  const { documents } = createFixture([]);

  await Promise.all(
    [1, 2, 3].map((value) => documents.update(numbers, (list) => [...list, value])),
  );

  expect(await documents.read(numbers)).toEqual([1, 2, 3]);
});

it("runs the next write after one that hangs", async () => {
  jest.useFakeTimers();
  const { documents, storage } = createFixture([]);
  jest.spyOn(storage, "setItem").mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.allSettled([
    documents.write(numbers, [1]),
    documents.write(numbers, [2]),
  ]);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await results).toMatchObject([{ status: "rejected" }, { status: "fulfilled" }]);
});

import {
  findLock,
  getUsableEquipment,
  getUsableScene,
  listUsablePieces,
} from "../../../../src/core/progress/rewardAccess";

const NEW_USER = { level: 1, hasPremium: false, hasPrayerConfig: false };

it.each([
  ["mountainLake", {}, null],
  ["dawnMosque", {}, { reason: "prayer" }],
  ["dawnMosque", { hasPrayerConfig: true }, null],
  ["rope", {}, { reason: "level", level: 2 }],
  ["rope", { level: 2 }, null],
  ["lighthouse", { level: 4, hasPremium: true }, { reason: "level", level: 5 }],
  ["lighthouse", { level: 5 }, { reason: "premium" }],
  ["lighthouse", { level: 5, hasPremium: true }, null],
] as const)("gives %s with access %j the lock %j", (itemId, access, lock) => {
  expect(findLock(itemId, { ...NEW_USER, ...access })).toEqual(lock);
});

it("replaces a locked scene with the mountain lake", () => {
  expect(getUsableScene("lighthouse", { ...NEW_USER, level: 25 })).toBe("mountainLake");
});

it("omits only the Premium equipment without Premium", () => {
  const equipment = getUsableEquipment(
    { title: "earlyBird", frame: "crystal", background: "clouds" },
    { ...NEW_USER, level: 25 },
  );

  expect(equipment).toEqual({ title: "earlyBird", frame: null, background: "clouds" });
});

it("lists the pieces up to the current level", () => {
  expect(listUsablePieces({ ...NEW_USER, level: 9 })).toEqual(["teacup", "rooster"]);
});

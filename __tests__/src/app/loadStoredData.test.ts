import { createServices } from "../../../src/app/createServices";
import { loadStoredData } from "../../../src/app/loadStoredData";
import { profileListAtom } from "../../../src/atoms/profiles";
import { changeSettings, userSettingsAtom } from "../../../src/atoms/settings";
import { BUILT_IN_PROFILES } from "../../../src/models/Profile";
import { createFakePhone, type FakePhone } from "../../../test/createFakePhone";

async function loadServices(phone: FakePhone) {
  const services = createServices(phone, [{ storedAtoms: [profileListAtom] }]);
  await loadStoredData(services);
  return services;
}

function failReads({ storage }: FakePhone) {
  return jest.spyOn(storage, "getItem").mockRejectedValue(new Error("locked"));
}

it.each<[string, (phone: FakePhone) => unknown]>([
  ["unreadable", failReads],
  ["damaged", ({ storage }) => storage.items.set("settings", "{")],
])("keeps calls offline when the settings are %s", async (_condition, breakStorage) => {
  const phone = createFakePhone({ settings: { keepCallsOffline: true } });
  breakStorage(phone);

  const { store } = await loadServices(phone);

  expect(store.get(userSettingsAtom).keepCallsOffline).toBe(true);
});

it("restores a damaged built-in profile", async () => {
  const [work, weekend, ramadan] = BUILT_IN_PROFILES;
  const profiles = [work, weekend, { ...ramadan, template: null }];

  const { store } = await loadServices(createFakePhone({ documents: { profiles } }));

  expect(store.get(profileListAtom)).toEqual(BUILT_IN_PROFILES);
});

it("keeps a change that is made between two overlapping retries", async () => {
  const phone = createFakePhone();
  const getItem = failReads(phone);
  const services = await loadServices(phone);
  getItem.mockRestore();

  await Promise.all([
    userSettingsAtom.hydrate(services).then(() => changeSettings(services, { firstName: "Amal" })),
    userSettingsAtom.hydrate(services),
  ]);

  expect(services.store.get(userSettingsAtom).firstName).toBe("Amal");
});

it("completes after one timeout when storage hangs", async () => {
  const phone = createFakePhone();
  phone.storage.getItem = phone.storage.getAllKeys = () => new Promise<never>(() => {});
  const onLoad = jest.fn();

  void loadServices(phone).then(onLoad);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(onLoad).toHaveBeenCalled();
});

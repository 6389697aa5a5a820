import {
  createFakeAiEnvironment,
  LOCAL_SERVER_ENVIRONMENT,
} from "../../../dev/backend/localEnvironment";
import { loadAiConfig } from "../../../server/src/config/loadAiConfig";
import { loadServerConfig } from "../../../server/src/config/loadServerConfig";
import { loadStoreConfig } from "../../../server/src/config/loadStoreConfig";
import type { Environment } from "../../../server/src/config/parseEnvironment";

function loadConfigs(overrides: Environment) {
  const environment = {
    ...LOCAL_SERVER_ENVIRONMENT,
    ...createFakeAiEnvironment("http://ai.invalid"),
    DATABASE_URL: "postgres://database.invalid/wakeline",
    ...overrides,
  };
  return {
    server: loadServerConfig(environment),
    ai: loadAiConfig(environment),
    stores: loadStoreConfig(environment),
  };
}

it.each([
  "DATABASE_URL",
  "SERVER_SECRET",
  "TRUSTED_PROXY_COUNT",
  "TRANSCRIPTION_URL",
  "CHAT_URL",
  "SPEECH_URL",
])("has no default for %s", (name) => {
  expect(() => loadConfigs({ [name]: "" })).toThrow(`${name}: must be set`);
});

it.each([
  ["DATABASE_URL", "mysql://database.invalid/wakeline"],
  ["SERVER_SECRET", "short"],
  ["PORT", "70000"],
  ["DAILY_TRIAL_CALL_CAP", "many"],
  ["CHAT_URL", "ai.invalid"],
  ["SPEECH_LOCALES", "en,xx"],
  ["SPEECH_CALLER_VOICES", "pirate=deep"],
  ["PLAY_STORE_SERVICE_ACCOUNT_FILE", "/no/such/file.json"],
])("names %s when its value is %j", (name, value) => {
  expect(() => loadConfigs({ [name]: value })).toThrow(`${name}:`);
});

it("uses the default of an optional variable that is empty", () => {
  expect(loadConfigs({ PORT: " " }).server.port).toBe(8787);
});

it("configures no store whose variables are all empty", () => {
  expect(loadConfigs({ APP_STORE_KEY_ID: "" }).stores).toEqual({ appStore: null, playStore: null });
});

it("refuses a store that is partly configured", () => {
  expect(() => loadConfigs({ APP_STORE_KEY_ID: "key" })).toThrow(
    "APP_STORE_ISSUER_ID: must be set",
  );
});

// Imported eagerly, because it registers hooks, which must precede the first test.
import "@testing-library/react-native";

import failOnConsole from "jest-fail-on-console";
import { setUpTests } from "react-native-reanimated";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

setUpTests();
failOnConsole();

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
});

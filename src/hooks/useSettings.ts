import { useAtomValue } from "jotai";

import { changeSettings, userSettingsAtom } from "../atoms/settings";
import type { Settings } from "../models/Settings";
import { useRunAction } from "./useRunAction";

/** Returns the settings, and a function that saves changes and resolves with whether it did. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => Promise<boolean>] {
  const runAction = useRunAction();
  return [
    useAtomValue(userSettingsAtom),
    (changes) => runAction((services) => changeSettings(services, changes)),
  ];
}

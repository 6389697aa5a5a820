import type { createStore } from "jotai";

import type { AppDependencies } from "../core/platform/AppDependencies";
import type { DocumentStore } from "../core/storage/createDocumentStore";
import type { AnyStoredAtom } from "./storedAtom";

/** The host's dependencies, plus the state that one app instance builds on them. */
export interface Services extends AppDependencies {
  documents: DocumentStore;
  store: ReturnType<typeof createStore>;
  storedAtoms: AnyStoredAtom[];
  /** Runs by itself after each change. It never rejects: a failure shows on Home. */
  syncSchedule: () => Promise<void>;
}

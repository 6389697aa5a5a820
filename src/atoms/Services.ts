import type { i18n } from "i18next";
import type { createStore } from "jotai";

import type { AppDependencies } from "../core/platform/AppDependencies";
import type { DocumentStore } from "../core/storage/createDocumentStore";

/** The host's dependencies, plus the state that one app instance builds on them. */
export interface Services extends AppDependencies {
  documents: DocumentStore;
  i18n: i18n;
  store: ReturnType<typeof createStore>;
}

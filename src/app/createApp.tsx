import { type ComponentType, type ReactNode, useEffect, useState } from "react";

import type { AppDependencies } from "../core/platform/AppDependencies";
import { AppProviders } from "./AppProviders";
import { AppRoot } from "./AppRoot";
import { createRuntime, type Runtime } from "./createRuntime";
import { createServices } from "./createServices";
import { FEATURES } from "./features";

/** The composition root. Each entry point calls it once, with its host's dependencies. */
export function createApp(dependencies: AppDependencies): { App: ComponentType; runtime: Runtime } {
  const services = createServices(dependencies, FEATURES);
  const runtime = createRuntime(services, FEATURES);

  function App(): ReactNode {
    const [isStarted, setIsStarted] = useState(false);

    useEffect(() => {
      void runtime.start().then(() => setIsStarted(true));
    }, []);

    if (!isStarted) return null;
    return (
      <AppProviders services={services}>
        <AppRoot />
      </AppProviders>
    );
  }

  return { App, runtime };
}

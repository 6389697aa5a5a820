import { createBackend } from "../../src/core/api/createBackend";
import type { AppDependencies } from "../../src/core/platform/AppDependencies";
import { BACKEND_MODE_PATH, BACKEND_MODES } from "../backend/backendModes";
import { BILLING_MODES, createFakeBilling } from "../simulation/createFakeBilling";
import { createDebugNotifier } from "./createDebugNotifier";
import { createChoiceControl, type DebugControl } from "./DebugControl";

export type HostDependencies = Omit<AppDependencies, "backend" | "billing">;

async function setBackendMode(backendUrl: string, mode: string): Promise<void> {
  const response = await fetch(backendUrl + BACKEND_MODE_PATH, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ mode }),
  });
  if (!response.ok)
    throw new Error(`Only the fake call server has modes; received status ${response.status}`);
}

/** Adds the fake billing and the local backend, and returns the controls that every host has. */
export function addDebugStandIns(
  host: HostDependencies,
  backendUrl: string,
): { dependencies: AppDependencies; controls: DebugControl[] } {
  const billing = createFakeBilling(host);
  const notifier = createDebugNotifier(host);
  let isForcedOffline = false;

  return {
    dependencies: {
      ...host,
      backend: createBackend(backendUrl),
      billing,
      notifier,
      networkMonitor: { isOnline: async () => !isForcedOffline && host.networkMonitor.isOnline() },
    },
    controls: [
      {
        title: "Alarm",
        buttons: [{ label: "Ring the next alarm", onPress: notifier.ringNextAlarm }],
      },
      createChoiceControl(
        "Network",
        ["online", "offline"],
        (state) => (isForcedOffline = state === "offline"),
      ),
      createChoiceControl("Call server", BACKEND_MODES, (mode) => setBackendMode(backendUrl, mode)),
      createChoiceControl("Billing", BILLING_MODES, (mode) => (billing.mode = mode)),
      {
        title: "Store",
        buttons: [{ label: "Complete or renew the purchase", onPress: billing.completePurchase }],
      },
    ],
  };
}

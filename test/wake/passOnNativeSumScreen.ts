import { createRuntime } from "../../src/app/createRuntime";
import { createServices } from "../../src/app/createServices";
import { FEATURES } from "../../src/app/features";
import type { FakePhone } from "../createFakePhone";

/** Passes the ring of a killed app on Android's sum screen, and runs the headless task after it. */
export async function passOnNativeSumScreen(phone: FakePhone) {
  for (const ring of phone.alarmSystem.state.rings) ring.status = "passed";
  const runtime = createRuntime(createServices(phone, FEATURES), FEATURES);
  await runtime.syncSchedule();
  runtime.stop();
}

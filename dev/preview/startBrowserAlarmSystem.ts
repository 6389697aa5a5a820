import type { AppDependencies } from "../../src/core/platform/AppDependencies";
import {
  type AlarmSystemState,
  createSimulatedAlarmSystem,
  type SimulatedAlarmSystem,
} from "../simulation/createSimulatedAlarmSystem";
import type { AudibleTone } from "../simulation/createSimulatedRinger";
import { getSoundUrl } from "./browserAudio";
import { readHostState, writeHostState } from "./hostStorage";

const TICK_INTERVAL_MS = 250;
const REMINDER_DURATION_MS = 6_000;

function showReminder(text: string): void {
  const banner = Object.assign(document.createElement("aside"), { textContent: text });
  document.body.append(banner);
  setTimeout(() => banner.remove(), REMINDER_DURATION_MS);
}

/** Runs the simulated alarm system, and plays the tone that native code would play. */
export function startBrowserAlarmSystem(
  dependencies: Pick<AppDependencies, "clock" | "lifecycle" | "permissions">,
): SimulatedAlarmSystem {
  const alarmSystem = createSimulatedAlarmSystem({
    ...dependencies,
    state: readHostState<AlarmSystemState>("alarmSystem"),
    onReminder: ({ texts }) => showReminder(`${texts.title} · ${texts.body}`),
  });
  const toneAudio = Object.assign(new Audio(), { loop: true });
  let playingSoundName: string | undefined;

  function applyTone(tone: AudibleTone | null): void {
    toneAudio.volume = tone?.volume ?? 0;
    if (tone?.soundName === playingSoundName) return;

    playingSoundName = tone?.soundName;
    toneAudio.autoplay = tone !== null;
    if (tone === null) toneAudio.pause();
    else toneAudio.src = getSoundUrl(tone.soundName);
  }

  setInterval(() => {
    alarmSystem.tick();
    writeHostState("alarmSystem", alarmSystem.state);
    // Browsers refuse to play until the page has been clicked.
    if (navigator.userActivation.hasBeenActive) applyTone(alarmSystem.getAudibleTone());
  }, TICK_INTERVAL_MS);
  return alarmSystem;
}

import { pickSeed } from "@wakeline/common/challenge/random";

import { alarmListAtom } from "../../../../atoms/alarms";
import { callLocaleAtom } from "../../../../atoms/localization";
import { lastMorningAtom } from "../../../../atoms/progress";
import type { Services } from "../../../../atoms/Services";
import { mathSkillAtom } from "../../../../atoms/wake";
import type { WakeContext } from "../../../../core/wake/Transition";

export function readWakeContext({ clock, lifecycle, random, store }: Services): WakeContext {
  return {
    nowMs: clock.getNowMs(),
    monotonicMs: clock.getMonotonicMs(),
    bootId: clock.getBootId(),
    timeZone: clock.getTimeZone(),
    seed: pickSeed(random.getFloat),
    isForeground: lifecycle.isForeground(),
    alarms: store.get(alarmListAtom),
    callLocale: store.get(callLocaleAtom),
    lastMorning: store.get(lastMorningAtom),
    mathSkill: store.get(mathSkillAtom),
  };
}

import { STANDARD_CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { TEST_TYPES } from "@wakeline/common/challenge/testTypes";

import { addDaysToDate, listDates } from "../../src/core/time/localDate";
import { addMinutesToTime } from "../../src/core/time/localTime";
import type { Morning } from "../../src/models/Morning";
import { DEFAULT_SETTINGS } from "../../src/models/Settings";
import { buildAlarm } from "../../test/builders/buildAlarm";
import { buildMorning } from "../../test/builders/buildMorning";
import { buildHistoryDocuments } from "../../test/collection/buildHistoryDocuments";
import { buildPrayerConfig, PRAYER_LOCATIONS } from "../../test/prayer/buildPrayerConfig";

export interface SampleSize {
  alarmCount: number;
  morningCount: number;
}

function buildSampleMorning(date: string, index: number): Morning {
  const morning = buildMorning({
    date,
    callerId: STANDARD_CALLER_IDS[index % STANDARD_CALLER_IDS.length],
    testType: TEST_TYPES[index % TEST_TYPES.length],
  });
  return { ...morning, awakeAt: morning.startedAt + 20_000 + ((index * 37_000) % 90_000) };
}

/** Returns the stored data of an established user, for screenshots and benchmarks. */
export function createSampleDocuments(
  { alarmCount, morningCount }: SampleSize,
  nowMs: number,
): Record<string, unknown> {
  const firstDate = addDaysToDate(new Date(nowMs).toISOString().slice(0, 10), -morningCount);

  return {
    ...buildHistoryDocuments(listDates(firstDate, morningCount).map(buildSampleMorning)),
    alarms: Array.from({ length: alarmCount }, (_, index) =>
      buildAlarm({
        id: `alarm-${index}`,
        time: addMinutesToTime("06:30", index * 10),
        days: [1, 2, 3, 4, 5],
        profileId: "work",
        callerId: STANDARD_CALLER_IDS[(index + 2) % STANDARD_CALLER_IDS.length],
      }),
    ),
    installation: { installId: "sample", trialStartedAt: nowMs },
    prayerConfig: buildPrayerConfig("london", {
      location: { ...PRAYER_LOCATIONS.london, name: "London" },
    }),
    settings: { ...DEFAULT_SETTINGS, onboardingStep: "done", keepCallsOffline: true },
  };
}

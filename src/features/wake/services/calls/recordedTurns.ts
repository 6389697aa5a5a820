import type { Cue } from "@wakeline/common/callers/cues";
import { getTestPrompt } from "@wakeline/common/challenge/getTestPrompt";
import type { UtteranceResult } from "@wakeline/common/challenge/submitUtterance";
import type { TestProgress } from "@wakeline/common/challenge/TestProgress";
import { getGreeting } from "@wakeline/common/locales/getGreeting";

import { i18nAtom, interfaceLocaleAtom } from "../../../../atoms/localization";
import { prayerConfigAtom } from "../../../../atoms/prayer";
import type { Services } from "../../../../atoms/Services";
import { userSettingsAtom } from "../../../../atoms/settings";
import { MINUTE_MS } from "../../../../core/time/units";
import { findFajrCountdown } from "../../../../core/wake/findFajrCountdown";
import type { CallOptions } from "./Call";

export type TurnPart =
  | { type: "line"; cue: Cue }
  /** Variable text. The test's own texts need no caption, because the screen shows the prompt. */
  | { type: "text"; text: string; locale: string; hasCaption: boolean };

function createLinePart(cue: Cue): TurnPart {
  return { type: "line", cue };
}

function listQuestionParts(progress: TestProgress, locale: string): TurnPart[] {
  const { secret, question } = getTestPrompt(progress, locale);
  return (secret ? [secret, question] : [question]).map(({ spokenText }) => ({
    type: "text",
    text: spokenText,
    locale,
    hasCaption: false,
  }));
}

function listNameParts({ store }: Services, locale: string): TurnPart[] {
  const firstName = store.get(userSettingsAtom).firstName.trim();
  if (firstName === "") return [];
  return [{ type: "text", text: getGreeting(firstName, locale), locale, hasCaption: true }];
}

function listFajrParts({ clock, store }: Services): TurnPart[] {
  const countdown = findFajrCountdown(store.get(prayerConfigAtom), clock.getNowMs());
  if (countdown === null) return [];

  const count = Math.ceil(countdown.remainingMs / MINUTE_MS);
  const text = store.get(i18nAtom).t(`wakeCall.spokenCountdown.${countdown.name}`, { count });
  return [{ type: "text", text, locale: store.get(interfaceLocaleAtom), hasCaption: true }];
}

export function planOpeningTurn(
  services: Services,
  { opening, isFajr, test: { locale, progress } }: CallOptions,
): TurnPart[] {
  if (opening === "giveUp") return [createLinePart("giveUp")];

  const testParts = [createLinePart("prompt"), ...listQuestionParts(progress, locale)];
  if (opening === "handover") return testParts;
  return [
    createLinePart("greeting"),
    ...listNameParts(services, locale),
    ...(isFajr ? listFajrParts(services) : []),
    ...testParts,
  ];
}

export function planReplyTurn(
  { cue, isPassed, progress }: Omit<UtteranceResult, "grade">,
  locale: string,
): TurnPart[] {
  if (isPassed) return [createLinePart(cue), createLinePart("callEnd")];
  // Repeating the question would make the sleeper start the answer again.
  if (cue === "incompleteAnswer") return [createLinePart(cue)];
  return [createLinePart(cue), ...listQuestionParts(progress, locale)];
}

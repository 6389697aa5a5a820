import type { CallerId } from "@wakeline/common/callers/callerIds";
import { loadCallerLines } from "@wakeline/common/callers/loadCallerLines";

import { callLocaleAtom } from "../../../atoms/localization";
import type { Services } from "../../../atoms/Services";
import { speakCallerLine } from "../../../core/callers/speakCallerLine";

export async function previewCaller(
  services: Services,
  callerId: CallerId,
  signal: AbortSignal,
): Promise<void> {
  const callLocale = services.store.get(callLocaleAtom);
  const lines = await loadCallerLines(callLocale);
  const line = {
    callerId,
    cue: "preview",
    lineIndex: 0,
    text: lines?.[callerId].preview[0] ?? "",
    locale: lines ? callLocale : "en",
  } as const;
  await speakCallerLine(services, line, { volume: 1, signal });
}

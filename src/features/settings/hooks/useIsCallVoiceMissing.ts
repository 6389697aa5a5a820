import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { callLocaleAtom } from "../../../atoms/localization";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { useServices } from "../../../hooks/useServices";

/** Whether recorded calls must use the English recordings instead of the call language. */
export function useIsCallVoiceMissing(): boolean {
  const { logError, speechSynthesizer } = useServices();
  const locale = useAtomValue(callLocaleAtom);
  const isVisible = useIsScreenVisible();
  const [localeWithoutVoice, setLocaleWithoutVoice] = useState<string | null>(null);

  useEffect(() => {
    if (!isVisible || locale === "en") return;
    speechSynthesizer.hasOfflineVoice(locale).then(
      (hasVoice) => setLocaleWithoutVoice(hasVoice ? null : locale),
      (error) => logError(`Finding a voice for locale "${locale}" failed`, error),
    );
  }, [isVisible, locale, logError, speechSynthesizer]);

  return localeWithoutVoice === locale;
}

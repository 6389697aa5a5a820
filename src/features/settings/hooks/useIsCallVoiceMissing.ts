import { useAtomValue } from "jotai";
import { useCallback } from "react";

import { callLocaleAtom } from "../../../atoms/localization";
import { useAsyncData } from "../../../hooks/useAsyncData";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { useServices } from "../../../hooks/useServices";

/** Whether recorded calls must use the English recordings instead of the call language. */
export function useIsCallVoiceMissing(): boolean {
  const { speechSynthesizer } = useServices();
  const locale = useAtomValue(callLocaleAtom);
  const detectVoice = useCallback(
    async () => locale === "en" || speechSynthesizer.hasOfflineVoice(locale),
    [locale, speechSynthesizer],
  );

  return useAsyncData(detectVoice, { isEnabled: useIsScreenVisible() }).data === false;
}

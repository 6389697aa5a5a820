import { useAtomValue } from "jotai";

import { formatterAtom } from "../atoms/localization";
import type { Formatter } from "../core/i18n/createFormatter";

export function useFormatter(): Formatter {
  return useAtomValue(formatterAtom);
}

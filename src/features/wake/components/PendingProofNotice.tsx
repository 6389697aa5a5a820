import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { timeZoneAtom } from "../../../atoms/system";
import { pendingProofsAtom } from "../../../atoms/wake";
import { Notice } from "../../../components/Notice";
import { toLocalTime } from "../../../core/time/zonedTime";
import { useFormatter } from "../../../hooks/useFormatter";

export function PendingProofNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const timeZone = useAtomValue(timeZoneAtom);
  const dueTimesMs = useAtomValue(pendingProofsAtom).map(({ dueAtMs }) => dueAtMs);
  if (dueTimesMs.length === 0) return null;

  const time = formatTime(toLocalTime(Math.min(...dueTimesMs), timeZone));
  return <Notice severity="info" icon="alarm-check" message={t("wakeProof.due", { time })} />;
}

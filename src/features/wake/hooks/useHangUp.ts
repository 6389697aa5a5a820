import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { roundedRingingMsAtom } from "../../../atoms/wake";
import { getGiveUpWaitMs } from "../../../core/wake/sessionRules";
import { useFormatter } from "../../../hooks/useFormatter";
import type { WakeSession } from "../../../models/WakeRecord";
import { useWakeDispatch } from "./useWakeDispatch";

interface HangUpAction {
  label: string;
  /** The time until the action is allowed, or null when it is. */
  waitText: string | null;
  onPress: () => void;
}

/** Returns the way to end `session` without passing, or null if it has none. */
export function useHangUp(session: WakeSession): HangUpAction | null {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatter();
  const dispatch = useWakeDispatch();
  const waitMs = getGiveUpWaitMs(session, useAtomValue(roundedRingingMsAtom));
  const { kind } = session;

  if (kind === "practice" || kind === "testAlarm") {
    return {
      label: t("wakeCall.endCall"),
      waitText: null,
      onPress: () => dispatch({ type: "practiceStopped", kind }),
    };
  }
  if (waitMs === null) return null;
  return {
    label: t("wakeCall.giveUp"),
    waitText: waitMs > 0 ? formatElapsed(waitMs) : null,
    onPress: () => dispatch({ type: "giveUpPressed" }),
  };
}

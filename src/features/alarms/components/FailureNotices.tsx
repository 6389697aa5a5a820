import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { missedOccurrencesAtom } from "../../../atoms/alarms";
import { refreshApp } from "../../../atoms/refreshApp";
import { hasScheduleFailedAtom } from "../../../atoms/schedule";
import type { Services } from "../../../atoms/Services";
import { quarantinedKeysAtom, unreadableKeysAtom } from "../../../atoms/storageStatus";
import { timeZoneAtom } from "../../../atoms/system";
import { Notice } from "../../../components/Notice";
import { toLocalDate, toLocalTime } from "../../../core/time/zonedTime";
import { useFormatter } from "../../../hooks/useFormatter";
import { useRunAction } from "../../../hooks/useRunAction";
import { discardQuarantinedRecords, dismissMissedOccurrences } from "../services/dismissFailures";

const MAX_LISTED_OCCURRENCE_COUNT = 3;

interface FailureNoticeProps {
  message: string;
  actionLabel: string;
  action: (services: Services) => Promise<void>;
}

function FailureNotice({ message, actionLabel, action }: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  return (
    <Notice
      severity="error"
      message={message}
      actions={[{ label: actionLabel, onPress: () => runAction(action, t("common.actionFailed")) }]}
    />
  );
}

/** Reports failures of scheduling and storage, and missed alarms. */
export function FailureNotices(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const timeZone = useAtomValue(timeZoneAtom);
  const hasScheduleFailed = useAtomValue(hasScheduleFailedAtom);
  const hasUnreadableKeys = useAtomValue(unreadableKeysAtom).length > 0;
  const hasQuarantinedKeys = useAtomValue(quarantinedKeysAtom).length > 0;
  const missedNames = useAtomValue(missedOccurrencesAtom)
    .slice(-MAX_LISTED_OCCURRENCE_COUNT)
    .map(({ title, dueAtMs }) => {
      const date = formatDate(toLocalDate(dueAtMs, timeZone), "dayMonth");
      return `${title} (${date}, ${formatTime(toLocalTime(dueAtMs, timeZone))})`;
    });

  return (
    <>
      {hasScheduleFailed && (
        <FailureNotice
          message={t("alarms.scheduleFailed")}
          actionLabel={t("common.retry")}
          action={refreshApp}
        />
      )}
      {hasUnreadableKeys && (
        <FailureNotice
          message={t("alarms.loadFailed")}
          actionLabel={t("common.retry")}
          action={refreshApp}
        />
      )}
      {hasQuarantinedKeys && (
        <FailureNotice
          message={t("alarms.damaged")}
          actionLabel={t("common.discard")}
          action={discardQuarantinedRecords}
        />
      )}
      {missedNames.length > 0 && (
        <FailureNotice
          message={t("alarms.missed", { names: missedNames.join(", ") })}
          actionLabel={t("common.close")}
          action={dismissMissedOccurrences}
        />
      )}
    </>
  );
}

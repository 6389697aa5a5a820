import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../../components/AppText";
import { ScenePanel } from "../../../../components/sceneSurfaces";
import type { SessionResult } from "../../../../core/wake/WakeState";
import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { useEquippedTitle } from "../../../collection";

export function OutcomePanel({ result }: { result: SessionResult }): ReactNode {
  const { t } = useTranslation();
  const heading = t(result.outcome === "passed" ? "wakeCall.passed" : "wakeCall.ended");
  const equippedTitle = useEquippedTitle();
  const { session, outcome } = result;
  const isPractice = session.kind === "practice" || session.kind === "testAlarm";
  useAnnouncement(heading);

  return (
    <ScenePanel>
      <AppText role="heading" variant="headlineLarge" color="onScene" isCentered>
        {heading}
      </AppText>
      {isPractice && (
        <AppText color="onScene" isCentered>
          {t("wakeCall.practiceResult")}
        </AppText>
      )}
      {!isPractice && outcome === "passed" && equippedTitle !== null && (
        <AppText variant="titleMedium" color="primary" isCentered>
          {equippedTitle}
        </AppText>
      )}
    </ScenePanel>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../../components/AppText";
import type { SessionResult } from "../../../../core/wake/WakeState";
import { useEquippedTitle } from "../../../collection";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { ScenePanel, SceneText } from "../scenePanels";

export function OutcomePanel({ result }: { result: SessionResult }): ReactNode {
  const { t } = useTranslation();
  const heading = t(result.outcome === "passed" ? "wakeCall.passed" : "wakeCall.ended");
  const equippedTitle = useEquippedTitle();
  const { session, outcome } = result;
  const isPractice = session.kind === "practice" || session.kind === "testAlarm";
  useAnnouncement(heading);

  return (
    <ScenePanel>
      <SceneText role="heading" variant="headlineLarge" isCentered maxFontSizeMultiplier={1.5}>
        {heading}
      </SceneText>
      {isPractice && <SceneText isCentered>{t("wakeCall.practiceResult")}</SceneText>}
      {!isPractice && outcome === "passed" && equippedTitle !== null && (
        <AppText variant="titleMedium" color="primary" isCentered>
          {equippedTitle}
        </AppText>
      )}
    </ScenePanel>
  );
}

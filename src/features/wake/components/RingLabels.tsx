import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CenteredColumn } from "../../../components/layout";
import type { WakeSession } from "../../../models/WakeRecord";
import { FajrCountdownChip } from "./FajrCountdownChip";
import { SceneText } from "./scenePanels";

/** The label of every alarm that is ringing. */
export function RingLabels({ session }: { session: WakeSession }): ReactNode {
  const { t } = useTranslation();
  const titles = new Set(session.occurrences.map(({ title }) => title));

  return (
    <CenteredColumn $gap="xs">
      <SceneText variant="titleMedium" isCentered numberOfLines={3}>
        {session.kind === "practice" ? t("wakeCall.practice") : [...titles].join(" · ")}
      </SceneText>
      {session.isFajr && <FajrCountdownChip />}
    </CenteredColumn>
  );
}

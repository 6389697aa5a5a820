import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../components/AppText";
import { Row } from "../../../components/layout";
import { SceneChip } from "../../../components/sceneSurfaces";
import { joinDetails } from "../../../core/i18n/joinDetails";
import type { WakeSession } from "../../../models/WakeRecord";
import { FajrCountdownChip } from "./FajrCountdownChip";

const ChipRow = styled(Row)`
  flex-wrap: wrap;
  align-self: stretch;
  justify-content: center;
`;

/** The label of every alarm that is ringing. */
export function RingLabels({ session }: { session: WakeSession }): ReactNode {
  const { t } = useTranslation();
  const titles = new Set(session.occurrences.map(({ title }) => title));

  return (
    <ChipRow $gap="xs">
      <SceneChip>
        <AppText
          variant="titleSmall"
          color="onScene"
          isCentered
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {session.kind === "practice" ? t("wakeCall.practice") : joinDetails([...titles])}
        </AppText>
      </SceneChip>
      {session.isFajr && <FajrCountdownChip />}
    </ChipRow>
  );
}

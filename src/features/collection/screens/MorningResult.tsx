import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { hasMorningSaveFailedAtom, progressAtom } from "../../../atoms/progress";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Notice } from "../../../components/Notice";
import { SafeAreaFrame } from "../../../components/SafeAreaFrame";
import { acknowledgeUnlocks, getNewUnlocks, hasUnlocks } from "../../../core/progress/achievements";
import { countStars } from "../../../core/progress/morningMetrics";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useRunAction } from "../../../hooks/useRunAction";
import type { SceneId } from "../../../models/artIds";
import { spacing } from "../../../theme/tokens";
import { CallBackdrop } from "../components/CallBackdrop";
import { LevelPanel } from "../components/result/LevelPanel";
import { ResultScrollView } from "../components/result/ResultScrollView";
import { StarReasons } from "../components/result/StarReasons";
import { StarRow } from "../components/result/StarRow";
import { UnlockCards } from "../components/result/UnlockCards";
import type { MorningOutcome } from "../services/explainStar";
import { changeProgress } from "../services/progressQueue";

interface MorningResultProps extends MorningOutcome {
  backgroundId: SceneId;
  onDone: () => void;
}

const Header = styled.View`
  flex-grow: 1;
  gap: ${spacing.sm}px;
  padding: ${spacing.xl}px 0 ${spacing.sm}px;
`;

/** The stars come from `morning`. The level and unlocks follow the progress once it is saved. */
export function MorningResult({ backgroundId, onDone, ...outcome }: MorningResultProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const progress = useAtomValue(progressAtom);
  const hasSaveFailed = useAtomValue(hasMorningSaveFailedAtom);
  const unlocks = getNewUnlocks(progress);
  const { stars } = outcome.morning;
  const title = t(stars.awake ? "morningResult.awakeTitle" : "morningResult.gaveUpTitle");
  useAnnouncement(`${title}\n${t("mornings.starCount", { value: countStars(outcome.morning) })}`);

  function confirmResult(): void {
    onDone();
    void runAction((services) => changeProgress(services, acknowledgeUnlocks));
  }

  return (
    <SafeAreaFrame
      background={<CallBackdrop backgroundId={backgroundId} />}
      footer={<AppButton size="ringing" label={t("common.done")} onPress={confirmResult} />}
    >
      <ResultScrollView hasUnlocks={hasUnlocks(unlocks)}>
        <Header>
          <AppText role="heading" variant="headlineLarge" color="onScene" isCentered>
            {title}
          </AppText>
          <StarRow stars={stars} />
        </Header>
        {hasSaveFailed && <Notice severity="error" message={t("morningResult.notSaved")} />}
        <StarReasons outcome={outcome} />
        <LevelPanel previousXp={progress.acknowledged.xp} xp={progress.xp} />
        <UnlockCards {...unlocks} />
      </ResultScrollView>
    </SafeAreaFrame>
  );
}

import { getTestPrompt } from "@wakeline/common/challenge/getTestPrompt";
import type { ReactNode } from "react";

import { AppText } from "../../../../components/AppText";
import { ScenePanel } from "../../../../components/sceneSurfaces";
import { typesetSums } from "../../../../core/i18n/typesetSums";
import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { useFormatter } from "../../../../hooks/useFormatter";
import { useIsTextLarge } from "../../../../hooks/useIsTextLarge";
import type { CallTest } from "../../../../models/WakeRecord";

/** About one line of the largest headline at 360 dp. A full-width character counts twice. */
const MAX_SHORT_QUESTION_LENGTH = 20;
const FULL_WIDTH_CHARACTER_PATTERN = /[\u3040-\ud7af]/g;

export function TestPromptPanel({ test }: { test: CallTest }): ReactNode {
  const { localizeDigits } = useFormatter();
  const isTextLarge = useIsTextLarge();
  const { secret, question } = getTestPrompt(test.progress, test.locale);
  const questionText = typesetSums(localizeDigits(question.displayText));
  const fullWidthCount = questionText.match(FULL_WIDTH_CHARACTER_PATTERN)?.length ?? 0;
  const isShort = questionText.length + fullWidthCount <= MAX_SHORT_QUESTION_LENGTH;
  useAnnouncement(secret ? `${secret.displayText}. ${questionText}` : questionText);

  return (
    <ScenePanel $gap="xs">
      {secret && (
        <AppText
          variant="titleLarge"
          color="primary"
          isCentered
          accessibilityLanguage={test.locale}
        >
          {secret.displayText}
        </AppText>
      )}
      <AppText
        role="heading"
        color="onScene"
        variant={isShort && !isTextLarge ? "headlineLarge" : "headlineSmall"}
        isCentered
        accessibilityLanguage={test.locale}
      >
        {questionText}
      </AppText>
    </ScenePanel>
  );
}

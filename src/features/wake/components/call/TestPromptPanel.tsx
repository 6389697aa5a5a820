import { getTestPrompt } from "@wakeline/common/challenge/getTestPrompt";
import type { ReactNode } from "react";

import { AppText } from "../../../../components/AppText";
import { useFormatter } from "../../../../hooks/useFormatter";
import type { CallTest } from "../../../../models/WakeRecord";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { ScenePanel, SceneText } from "../scenePanels";

/** About one line of the largest headline at 360 dp. */
const MAX_SHORT_QUESTION_LENGTH = 20;

export function TestPromptPanel({ test }: { test: CallTest }): ReactNode {
  const { localizeDigits } = useFormatter();
  const { secret, question } = getTestPrompt(test.progress, test.locale);
  const questionText = localizeDigits(question.displayText);
  const isShort = questionText.length <= MAX_SHORT_QUESTION_LENGTH;
  useAnnouncement(secret ? `${secret.displayText}. ${questionText}` : questionText);

  return (
    <ScenePanel $gap="xs">
      {secret && (
        <AppText variant="titleLarge" color="primary" isCentered maxFontSizeMultiplier={1.5}>
          {secret.displayText}
        </AppText>
      )}
      <SceneText
        role="heading"
        variant={isShort ? "headlineLarge" : "headlineSmall"}
        isCentered
        maxFontSizeMultiplier={1.5}
      >
        {questionText}
      </SceneText>
    </ScenePanel>
  );
}

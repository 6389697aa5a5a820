import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

import { callStateAtom } from "../../../atoms/wake";
import { AppButton } from "../../../components/AppButton";
import { Fill } from "../../../components/layout";
import { SafeAreaFrame } from "../../../components/SafeAreaFrame";
import type { SessionResult } from "../../../core/wake/WakeState";
import type { CallTest, WakeSession } from "../../../models/WakeRecord";
import { CallControls } from "../components/call/CallControls";
import { CallerIdentity } from "../components/call/CallerIdentity";
import { OutcomePanel } from "../components/call/OutcomePanel";
import { TestPromptPanel } from "../components/call/TestPromptPanel";
import { Transcript } from "../components/call/Transcript";
import { RingBackdrop } from "../components/RingBackdrop";
import { RingClock } from "../components/RingClock";
import { RingLabels } from "../components/RingLabels";
import { RingScrollView } from "../components/RingScrollView";
import { useWakeDispatch } from "../hooks/useWakeDispatch";

/** Below this height, at the default font scale, the prompt would not fit under the full sign. */
const MIN_FULL_LAYOUT_HEIGHT = 430;

interface WakeCallScreenProps {
  session: WakeSession;
  test: CallTest;
  /** Present while the caller says goodbye. */
  result: SessionResult | null;
}

export function WakeCallScreen({ session, test, result }: WakeCallScreenProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const dispatch = useWakeDispatch();
  const call = useAtomValue(callStateAtom);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isCompact = viewportHeight < MIN_FULL_LAYOUT_HEIGHT * fontScale;

  const footer = result ? (
    <AppButton
      size="ringing"
      label={t("common.continue")}
      onPress={() => dispatch({ type: "callInput", input: { type: "farewellSkipped" } })}
    />
  ) : (
    call && <CallControls session={session} test={test} call={call} />
  );

  return (
    <SafeAreaFrame
      background={<RingBackdrop backgroundId={session.options.backgroundId} />}
      footer={footer}
    >
      <Fill
        onLayout={({ nativeEvent }: LayoutChangeEvent) =>
          setViewportHeight(nativeEvent.layout.height)
        }
      >
        <RingScrollView
          header={
            <>
              {isCompact ? <RingLabels session={session} /> : <RingClock session={session} />}
              {call && (
                <CallerIdentity callerId={test.callerId} call={call} isCompact={isCompact} />
              )}
            </>
          }
        >
          {result ? <OutcomePanel result={result} /> : <TestPromptPanel test={test} />}
          {call && <Transcript call={call} />}
        </RingScrollView>
      </Fill>
    </SafeAreaFrame>
  );
}

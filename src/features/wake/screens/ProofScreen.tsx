import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { roundedRingingMsAtom, wakeStateAtom } from "../../../atoms/wake";
import { AppText } from "../../../components/AppText";
import { CenteredColumn } from "../../../components/layout";
import { SafeAreaFrame } from "../../../components/SafeAreaFrame";
import { ScenePanel } from "../../../components/sceneSurfaces";
import { getNumberPadWaitMs } from "../../../core/wake/sessionRules";
import { useFormatter } from "../../../hooks/useFormatter";
import type { WakeSession } from "../../../models/WakeRecord";
import { spacing } from "../../../theme/tokens";
import { HangUpButton } from "../components/HangUpButton";
import { FaucetArt } from "../components/proof/FaucetArt";
import { SumPanel } from "../components/proof/SumPanel";
import { TapPanel } from "../components/proof/TapPanel";
import { RingBackdrop } from "../components/RingBackdrop";
import { RingClock } from "../components/RingClock";
import { RingScrollView } from "../components/RingScrollView";

const FAUCET_SIZE = 184;

const isMicrophoneAvailableAtom = atom((get) => get(wakeStateAtom).isMicrophoneAvailable);
const numberPadWaitMsAtom = atom((get) =>
  getNumberPadWaitMs({ ...get(wakeStateAtom), ringingMs: get(roundedRingingMsAtom) }),
);

const Header = styled(CenteredColumn)`
  flex-grow: 1;
`;

const HangUpArea = styled(CenteredColumn)`
  padding-bottom: ${spacing.sm}px;
`;

/** A ring without a caller: the get-up proof, a quiet wake-up, or the classic tone with its sum. */
export function ProofScreen({ session }: { session: WakeSession }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatter();
  const numberPadWaitMs = useAtomValue(numberPadWaitMsAtom);
  const hasTapDetector = useAtomValue(isMicrophoneAvailableAtom) && session.mode === "proof";
  const isWaterOnly = numberPadWaitMs > 0;

  return (
    <SafeAreaFrame background={<RingBackdrop backgroundId={session.options.backgroundId} />}>
      <RingScrollView
        header={
          <Header $gap="xxl">
            <RingClock session={session} />
            {isWaterOnly && <FaucetArt size={FAUCET_SIZE} />}
          </Header>
        }
      >
        {hasTapDetector && (
          <TapPanel requiresWater={session.options.proofRequiresWater} isOnlyMethod={isWaterOnly} />
        )}
        {isWaterOnly ? (
          <ScenePanel>
            <AppText color="onScene" isCentered>
              {t("wakeProof.sumOffered", { duration: formatElapsed(numberPadWaitMs) })}
            </AppText>
          </ScenePanel>
        ) : (
          <SumPanel
            session={session}
            instruction={t(hasTapDetector ? "wakeProof.orSolve" : "system.sumPrompt")}
          />
        )}
        <HangUpArea>
          <HangUpButton session={session} />
        </HangUpArea>
      </RingScrollView>
    </SafeAreaFrame>
  );
}

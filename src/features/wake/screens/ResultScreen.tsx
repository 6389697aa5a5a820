import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { pendingProofsAtom } from "../../../atoms/wake";
import { AppButton } from "../../../components/AppButton";
import { CallerSign } from "../../../components/art/CallerSign";
import { CenteredColumn, Column } from "../../../components/layout";
import { SafeAreaFrame } from "../../../components/SafeAreaFrame";
import { ScrollContent } from "../../../components/ScrollContent";
import type { SessionResult } from "../../../core/wake/WakeState";
import { MorningResult } from "../../collection";
import { OutcomePanel } from "../components/call/OutcomePanel";
import { RingBackdrop } from "../components/RingBackdrop";
import { useWakeDispatch } from "../hooks/useWakeDispatch";

const SIGN_SIZE = 148;

const Summary = styled(Column)`
  flex-grow: 1;
  justify-content: center;
`;

/** The Morning Result, or only the outcome for a session that recorded nothing. */
export function ResultScreen({ result }: { result: SessionResult }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useWakeDispatch();
  const pendingProofs = useAtomValue(pendingProofsAtom);
  const { morning, session } = result;
  const { backgroundId } = session.options;
  const dismissResult = (): void => dispatch({ type: "resultDismissed" });

  if (morning !== null) {
    const proof = pendingProofs.find((candidate) => candidate.morning.id === morning.id);
    return (
      <MorningResult
        morning={morning}
        proofDueAtMs={proof?.dueAtMs ?? null}
        isProofOff={session.options.proofDelayMin === 0}
        backgroundId={backgroundId}
        onDone={dismissResult}
      />
    );
  }
  return (
    <SafeAreaFrame
      background={<RingBackdrop backgroundId={backgroundId} />}
      footer={<AppButton size="ringing" label={t("common.done")} onPress={dismissResult} />}
    >
      <ScrollContent>
        <Summary $gap="xl">
          <CenteredColumn>
            {session.test && <CallerSign callerId={session.test.callerId} size={SIGN_SIZE} />}
          </CenteredColumn>
          <OutcomePanel result={result} />
        </Summary>
      </ScrollContent>
    </SafeAreaFrame>
  );
}

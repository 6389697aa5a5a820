import type { CallerId } from "@wakeline/common/callers/callerIds";
import { CALLERS } from "@wakeline/common/callers/callers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CallerSign } from "../../../../components/art/CallerSign";
import { CenteredColumn, Fill, Row } from "../../../../components/layout";
import type { CallState } from "../../../../core/wake/WakeState";
import { getCallerRole } from "../../../callers";
import { EquippedFrame } from "../../../collection";
import { PulseRings } from "../PulseRings";
import { SceneText } from "../scenePanels";
import { CallStatus } from "./CallStatus";

const SIGN_SIZE = 148;
const COMPACT_SIGN_SIZE = 56;

interface CallerIdentityProps {
  callerId: CallerId;
  call: CallState;
  /** One row, for when the keyboard leaves little height. */
  isCompact: boolean;
}

export function CallerIdentity({ callerId, call, isCompact }: CallerIdentityProps): ReactNode {
  const { t } = useTranslation();
  const { name } = CALLERS[callerId];
  const Container = isCompact ? Row : CenteredColumn;
  const TextColumn = isCompact ? Fill : CenteredColumn;

  return (
    <Container $gap="md">
      <View>
        {call.phase === "speaking" && <PulseRings color="onScene" />}
        <EquippedFrame size={isCompact ? COMPACT_SIGN_SIZE : SIGN_SIZE}>
          {(innerSize) => <CallerSign callerId={callerId} size={innerSize} />}
        </EquippedFrame>
      </View>
      <TextColumn>
        <SceneText
          role="heading"
          aria-label={`${name}, ${getCallerRole(t, callerId)}`}
          variant={isCompact ? "titleLarge" : "headlineSmall"}
        >
          {name}
        </SceneText>
        <CallStatus call={call} />
      </TextColumn>
    </Container>
  );
}

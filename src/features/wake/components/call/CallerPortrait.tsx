import type { CallerId } from "@wakeline/common/callers/callerIds";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CallerSign } from "../../../../components/art/CallerSign";
import { EquippedFrame } from "../../../collection";
import { PulseRings } from "../PulseRings";

interface CallerPortraitProps {
  callerId: CallerId;
  isSpeaking: boolean;
  size: number;
}

/** The caller's sign in the equipped frame. */
export function CallerPortrait({ callerId, isSpeaking, size }: CallerPortraitProps): ReactNode {
  return (
    <View>
      {isSpeaking && <PulseRings color="onScene" />}
      <EquippedFrame size={size}>
        {(innerSize) => <CallerSign callerId={callerId} size={innerSize} />}
      </EquippedFrame>
    </View>
  );
}

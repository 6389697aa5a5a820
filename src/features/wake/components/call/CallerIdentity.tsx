import type { CallerId } from "@wakeline/common/callers/callerIds";
import { CALLERS } from "@wakeline/common/callers/callers";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { LayoutChangeEvent } from "react-native";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { CenteredColumn, Fill } from "../../../../components/layout";
import { SceneChip } from "../../../../components/sceneSurfaces";
import type { CallState } from "../../../../core/wake/WakeState";
import { spacing } from "../../../../theme/tokens";
import { getCallerRole } from "../../../callers";
import { CallerPortrait } from "./CallerPortrait";
import { CallStatus } from "./CallStatus";

const PORTRAIT_SIZES = { compact: 48, min: 64, max: 176 };

interface CallerIdentityProps {
  callerId: CallerId;
  call: CallState;
  /** One row, for when the keyboard leaves little height. */
  isCompact: boolean;
}

const FullLayout = styled(CenteredColumn)`
  flex-grow: 1;
  gap: ${spacing.sm}px;
`;

const PortraitArea = styled(CenteredColumn)`
  flex-grow: 1;
  align-self: stretch;
  min-height: ${PORTRAIT_SIZES.min}px;
  margin-top: ${spacing.xs}px;
`;

// The portrait is sized from its area, so it must not contribute to the area's height.
const PortraitSlot = styled.View`
  position: absolute;
  bottom: 0;
`;

const NameColumn = styled(CenteredColumn)`
  flex-shrink: 1;
`;

export function CallerIdentity({ callerId, call, isCompact }: CallerIdentityProps): ReactNode {
  const { t } = useTranslation();
  const [areaHeight, setAreaHeight] = useState(PORTRAIT_SIZES.max);
  const { name } = CALLERS[callerId];
  const portraitProps = { callerId, isSpeaking: call.phase === "speaking" };
  const heading = (
    <AppText
      role="heading"
      aria-label={`${name}, ${getCallerRole(t, callerId)}`}
      variant="titleLarge"
      color="onScene"
      maxFontSizeMultiplier={1.3}
    >
      {name}
    </AppText>
  );

  if (isCompact) {
    return (
      <SceneChip>
        <CallerPortrait {...portraitProps} size={PORTRAIT_SIZES.compact} />
        <Fill>
          {heading}
          <CallStatus call={call} />
        </Fill>
      </SceneChip>
    );
  }

  return (
    <FullLayout>
      <PortraitArea
        onLayout={({ nativeEvent }: LayoutChangeEvent) => setAreaHeight(nativeEvent.layout.height)}
      >
        <PortraitSlot>
          <CallerPortrait {...portraitProps} size={Math.min(areaHeight, PORTRAIT_SIZES.max)} />
        </PortraitSlot>
      </PortraitArea>
      <SceneChip>
        <NameColumn>
          {heading}
          <CallStatus call={call} />
        </NameColumn>
      </SceneChip>
    </FullLayout>
  );
}

import {
  type CallerId,
  FAJR_CALLER_IDS,
  STANDARD_CALLER_IDS,
} from "@wakeline/common/callers/callerIds";
import type { ReactNode } from "react";
import styled from "styled-components/native";

import { CallerSign } from "../../../components/art/CallerSign";

interface CallerAvatarProps {
  callerId: CallerId | "random";
  isFajr: boolean;
  size: number;
}

const SignGrid = styled.View<{ $size: number }>`
  flex-flow: row wrap;
  width: ${({ $size }) => $size}px;
`;

/** A caller's sign or, for a random caller, the signs of four candidates. */
export function CallerAvatar({ callerId, isFajr, size }: CallerAvatarProps): ReactNode {
  if (callerId !== "random") return <CallerSign callerId={callerId} size={size} />;

  return (
    <SignGrid $size={size}>
      {(isFajr ? FAJR_CALLER_IDS : STANDARD_CALLER_IDS).slice(0, 4).map((id) => (
        <CallerSign key={id} callerId={id} size={size / 2} />
      ))}
    </SignGrid>
  );
}

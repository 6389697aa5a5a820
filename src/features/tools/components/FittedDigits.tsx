import type { ReactNode } from "react";
import styled from "styled-components/native";

import { AppText } from "../../../components/AppText";
import { typography } from "../../../theme/typography";

interface FittedDigitsProps {
  variant: "displayLarge" | "displaySmall";
  /** The number of characters that fit at the size of `variant`. Longer text is scaled down. */
  fittingLength: number;
  children: string;
}

const Digits = styled(AppText)<{ $fontSize: number }>`
  font-size: ${({ $fontSize }) => $fontSize}px;
`;

/** The time inside a `ProgressRing`. */
export function FittedDigits({ variant, fittingLength, children }: FittedDigitsProps): ReactNode {
  const scale = Math.min(1, fittingLength / children.length);

  return (
    <Digits
      role="timer"
      variant={variant}
      isCentered
      allowFontScaling={false}
      $fontSize={Math.round(typography[variant].fontSize * scale)}
    >
      {children}
    </Digits>
  );
}

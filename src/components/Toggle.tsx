import type { ReactNode } from "react";
import styled from "styled-components/native";

import { radius, touchTarget } from "../theme/tokens";
import { Touchable } from "./Touchable";

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export const TOGGLE_WIDTH = 52;

const Track = styled.View<{ $isOn: boolean }>`
  width: ${TOGGLE_WIDTH}px;
  height: 32px;
  align-items: ${({ $isOn }) => ($isOn ? "flex-end" : "flex-start")};
  justify-content: center;
  padding: 0 ${({ $isOn }) => ($isOn ? 2 : 6)}px;
  border: 2px solid ${({ theme, $isOn }) => ($isOn ? theme.colors.primary : theme.colors.outline)};
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.primary : theme.colors.surfaceVariant)};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
  width: ${({ $isOn }) => ($isOn ? 24 : 16)}px;
  height: ${({ $isOn }) => ($isOn ? 24 : 16)}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.onPrimary : theme.colors.outline)};
`;

const Target = styled(Touchable)`
  justify-content: center;
  min-height: ${touchTarget.standard}px;
`;

/** The graphic of a Material 3 switch. Paper's switch is the older platform control. */
export function ToggleIndicator({ value }: { value: boolean }): ReactNode {
  return (
    <Track $isOn={value}>
      <Thumb $isOn={value} />
    </Track>
  );
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactNode {
  return (
    <Target
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ToggleIndicator value={value} />
    </Target>
  );
}

import { type ReactNode, useState } from "react";
import styled from "styled-components/native";

import type { DebugControl } from "./DebugControl";

const Panel = styled.ScrollView`
  padding: 16px;
  background-color: #1b2224;
`;

const Label = styled.Text`
  color: #e6eded;
`;

const ErrorLabel = styled.Text`
  color: #ffb4ab;
`;

const ButtonRow = styled.View`
  flex-flow: row wrap;
  gap: 6px;
  margin: 6px 0 14px;
`;

const Button = styled.TouchableOpacity<{ $isSelected: boolean }>`
  padding: 10px 12px;
  border-radius: 8px;
  background-color: ${({ $isSelected }) => ($isSelected ? "#00696b" : "#364143")};
`;

export function DebugPanel({ controls }: { controls: DebugControl[] }): ReactNode {
  // A new object after each press re-renders the selection, which the controls hold.
  const [lastResult, setLastResult] = useState({ errorText: "" });

  async function handlePress(onPress: () => unknown): Promise<void> {
    try {
      await onPress();
      setLastResult({ errorText: "" });
    } catch (error) {
      setLastResult({ errorText: String(error) });
    }
  }

  return (
    <Panel>
      <ErrorLabel>{lastResult.errorText}</ErrorLabel>
      {controls.map(({ title, buttons }) => [
        <Label key={title}>{title}</Label>,
        <ButtonRow key={`${title} buttons`} role="group" aria-label={title}>
          {buttons.map(({ label, onPress, isSelected }) => (
            <Button
              key={label}
              role="button"
              $isSelected={isSelected?.() ?? false}
              onPress={() => handlePress(onPress)}
            >
              <Label>{label}</Label>
            </Button>
          ))}
        </ButtonRow>,
      ])}
    </Panel>
  );
}

import type { ReactNode } from "react";
import styled from "styled-components/native";

import { radius, spacing, touchTarget } from "../theme/tokens";
import { AppText } from "./AppText";
import type { Option } from "./RadioRow";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  options: Option<NoInfer<Value>>[];
  value: Value;
  onChange: (value: Value) => void;
  direction?: "row" | "column";
}

const Group = styled.View<{ $direction: "row" | "column" }>`
  flex-flow: ${({ $direction }) => ($direction === "row" ? "row wrap" : "column")};
  border-radius: ${radius.md}px;
  background-color: ${({ theme }) => theme.colors.surfaceVariant};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean; $canGrow: boolean }>`
  flex-grow: ${({ $canGrow }) => ($canGrow ? 1 : 0)};
  justify-content: center;
  min-width: ${touchTarget.standard}px;
  min-height: ${touchTarget.standard}px;
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radius.md}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.surfaceVariant)};
`;

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  direction = "row",
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Group role="radiogroup" $direction={direction}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            $isSelected={isSelected}
            $canGrow={direction === "row"}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant="labelLarge"
              color={isSelected ? "onPrimary" : "onSurface"}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
          </Segment>
        );
      })}
    </Group>
  );
}

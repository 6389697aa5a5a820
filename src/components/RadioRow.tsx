import type { ReactNode } from "react";

import { AppIcon } from "./AppIcon";
import { ListRowContent, type ListRowProps } from "./ListRow";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface RadioRowProps extends Pick<ListRowProps, "title" | "description" | "leading"> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={isSelected}
      onPress={onSelect}
    >
      <ListRowContent
        {...rowProps}
        trailing={
          isSelected ? (
            <AppIcon name="radiobox-marked" color="primary" />
          ) : (
            <AppIcon name="radiobox-blank" />
          )
        }
      />
    </Touchable>
  );
}

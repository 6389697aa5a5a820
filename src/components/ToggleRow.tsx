import type { ReactNode } from "react";

import { ListRowContent, type ListRowProps } from "./ListRow";
import { ToggleIndicator, type ToggleProps } from "./Toggle";
import { Touchable } from "./Touchable";

type ToggleRowProps = Pick<ListRowProps, "title" | "description" | "icon"> &
  Omit<ToggleProps, "label">;

export function ToggleRow({ value, onChange, disabled, ...rowProps }: ToggleRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRowContent {...rowProps} trailing={<ToggleIndicator value={value} />} />
    </Touchable>
  );
}

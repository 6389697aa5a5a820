import type { ReactNode } from "react";

import type { ListRowProps } from "./ListRow";
import { PickerRow } from "./PickerRow";
import { type Option, RadioRow } from "./RadioRow";
import { Sheet } from "./Sheet";

export interface SelectRowProps<Value> extends Pick<ListRowProps, "title" | "icon" | "disabled"> {
  options: Option<NoInfer<Value>>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function SelectRow<Value>({
  options,
  value,
  ...rowProps
}: SelectRowProps<Value>): ReactNode {
  return (
    <PickerRow
      {...rowProps}
      description={options.find((option) => option.value === value)?.label}
      renderPicker={(selectValue, closePicker) => (
        <Sheet title={rowProps.title} onClose={closePicker}>
          {options.map((option) => (
            <RadioRow
              key={String(option.value)}
              title={option.label}
              description={option.description}
              isSelected={option.value === value}
              onSelect={() => selectValue(option.value)}
            />
          ))}
        </Sheet>
      )}
    />
  );
}

import { type ReactNode, useState } from "react";

import { ListRow, type ListRowProps } from "./ListRow";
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
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Option<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        description={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={rowProps.title} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <RadioRow
              key={String(option.value)}
              title={option.label}
              description={option.description}
              isSelected={option.value === value}
              onSelect={() => selectOption(option)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

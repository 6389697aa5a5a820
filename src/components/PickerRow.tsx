import { type ReactNode, useState } from "react";

import { ListRow, type ListRowProps } from "./ListRow";

interface PickerRowProps<Value> extends Omit<ListRowProps, "onPress"> {
  onChange: (value: Value) => void;
  /** Renders a `Sheet` or a `ModalScreen`. Both callbacks close it. */
  renderPicker: (selectValue: (value: Value) => void, closePicker: () => void) => ReactNode;
}

/** A form row that opens a picker for its value. */
export function PickerRow<Value>({
  onChange,
  renderPicker,
  ...rowProps
}: PickerRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderPicker(selectValue, () => setIsOpen(false))}
    </>
  );
}

interface DebugButton {
  label: string;
  onPress: () => unknown;
  isSelected?: () => boolean;
}

export interface DebugControl {
  title: string;
  buttons: DebugButton[];
}

/** Creates a control with one button for each of `values`. The first is initially selected. */
export function createChoiceControl<Value extends string>(
  title: string,
  values: readonly Value[],
  onSelect: (value: Value) => unknown,
): DebugControl {
  let selectedValue = values[0];

  return {
    title,
    buttons: values.map((value) => ({
      label: value,
      isSelected: () => value === selectedValue,
      async onPress() {
        await onSelect(value);
        selectedValue = value;
      },
    })),
  };
}

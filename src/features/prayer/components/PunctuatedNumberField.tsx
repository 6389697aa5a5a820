import type { ComponentProps, ReactNode } from "react";

import { TextField } from "../../../components/TextField";

/**
 * A field for a time or a coordinate. Number pads lack a colon, a minus sign or letters, so iOS
 * opens the number page of its full keyboard, and Android falls back to its text keyboard.
 */
export function PunctuatedNumberField(props: ComponentProps<typeof TextField>): ReactNode {
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

import type { ComponentProps, ReactNode } from "react";

import { TextField } from "../../../components/TextField";

/** Keeps a minus sign before its number in a right-to-left layout. */
const LEFT_TO_RIGHT_STYLE = { direction: "ltr", writingDirection: "ltr" } as const;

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
      style={LEFT_TO_RIGHT_STYLE}
      {...props}
    />
  );
}

import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { spacing } from "../theme/tokens";

export const FLOATING_ACTION_CLEARANCE = 96;

const CONTENT_STYLE = { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs };

/** The `contentContainerStyle` of a virtualized list of cards under a floating button. */
export const LIST_CONTENT_STYLE = {
  ...CONTENT_STYLE,
  gap: spacing.md,
  paddingBottom: FLOATING_ACTION_CLEARANCE,
};

export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView contentContainerStyle={CONTENT_STYLE} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

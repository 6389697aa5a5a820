import type { ReactNode } from "react";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { AppText } from "./AppText";

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message ?? null);
  if (message === undefined) return null;
  return (
    <AppText role="alert" color="error">
      {message}
    </AppText>
  );
}

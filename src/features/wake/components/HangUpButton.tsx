import type { ReactNode } from "react";

import { AppButton } from "../../../components/AppButton";
import type { WakeSession } from "../../../models/WakeRecord";
import { useHangUp } from "../hooks/useHangUp";

export function HangUpButton({ session }: { session: WakeSession }): ReactNode {
  const hangUp = useHangUp(session);
  if (hangUp === null) return null;

  const { label, waitText, onPress } = hangUp;
  return (
    <AppButton
      variant="scene"
      size="ringing"
      icon={waitText === null ? "phone-hangup" : "lock-outline"}
      label={waitText === null ? label : `${label} · ${waitText}`}
      accessibilityLabel={label}
      disabled={waitText !== null}
      onPress={onPress}
    />
  );
}

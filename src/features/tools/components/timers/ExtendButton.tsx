import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../../components/AppButton";
import { isolateSignedNumbers } from "../../../../core/i18n/isolateSignedNumbers";
import { TIMER_EXTENSION_MS } from "../../../../core/tools/timers";
import { useFormatter } from "../../../../hooks/useFormatter";

interface ExtendButtonProps extends Pick<ComponentProps<typeof AppButton>, "size" | "onPress"> {
  timerTitle: string;
}

export function ExtendButton({ timerTitle, ...buttonProps }: ExtendButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const label = isolateSignedNumbers(
    t("timers.extend", { duration: formatDuration(TIMER_EXTENSION_MS) }),
  );

  return (
    <AppButton
      variant="tonal"
      label={label}
      accessibilityLabel={`${label}: ${timerTitle}`}
      {...buttonProps}
    />
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconAction } from "./IconAction";

interface PreviewButtonProps {
  name: string;
  isPlaying: boolean;
  onPress: () => void;
}

export function PreviewButton({ name, isPlaying, onPress }: PreviewButtonProps): ReactNode {
  const { t } = useTranslation();

  if (isPlaying)
    return (
      <IconAction
        icon="stop"
        label={t("common.stop")}
        color="onPrimary"
        containerColor="primary"
        onPress={onPress}
      />
    );
  return (
    <IconAction
      icon="play"
      label={t("callers.preview", { name })}
      color="onPrimaryContainer"
      containerColor="primaryContainer"
      onPress={onPress}
    />
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { Row } from "./layout";

export interface TopBarProps {
  title: string;
  actions?: ReactNode;
  onBack?: () => void;
}

const Bar = styled(Row)`
  min-height: 64px;
  padding: 0 ${spacing.xs}px;
`;

const Title = styled(AppText)`
  flex: 1;
  padding: 0 ${spacing.md}px;
`;

export function TopBar({ title, actions, onBack }: TopBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Bar>
      {onBack && (
        <IconAction icon="arrow-left" color="onSurface" label={t("common.back")} onPress={onBack} />
      )}
      <Title
        role="heading"
        variant={onBack ? "titleLarge" : "headlineMedium"}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Title>
      {actions}
    </Bar>
  );
}

import type { ReactNode } from "react";
import styled from "styled-components/native";

import { radius, spacing } from "../theme/tokens";
import { AppButton } from "./AppButton";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText, type ColorName } from "./AppText";
import { Fill, Row } from "./layout";

const SEVERITY_STYLES = {
  info: {
    container: "secondaryContainer",
    content: "onSecondaryContainer",
    button: "text",
    icon: "information-outline",
  },
  error: {
    container: "errorContainer",
    content: "onErrorContainer",
    button: "destructive",
    icon: "alert-circle-outline",
  },
} as const;

interface NoticeProps {
  severity: keyof typeof SEVERITY_STYLES;
  message: string;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
}

const Container = styled.View<{ $color: ColorName }>`
  border-radius: ${radius.lg}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const MessageRow = styled(Row)`
  align-items: flex-start;
  gap: ${spacing.md}px;
  padding: ${spacing.lg}px;
`;

const ActionRow = styled(Row)`
  flex-wrap: wrap;
  justify-content: flex-end;
  margin: -${spacing.lg}px ${spacing.sm}px 0;
`;

/** An inline banner. */
export function Notice({ severity, message, icon, actions }: NoticeProps): ReactNode {
  const style = SEVERITY_STYLES[severity];

  return (
    <Container $color={style.container}>
      <MessageRow>
        <AppIcon name={icon ?? style.icon} color={style.content} />
        <Fill>
          <AppText color={style.content}>{message}</AppText>
        </Fill>
      </MessageRow>
      {actions && (
        <ActionRow>
          {actions.map((action) => (
            <AppButton key={action.label} variant={style.button} {...action} />
          ))}
        </ActionRow>
      )}
    </Container>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import styled from "styled-components/native";

import { radius, spacing } from "../theme/tokens";
import { AppButton } from "./AppButton";
import { AppModal } from "./AppModal";
import { AppText } from "./AppText";
import { Column, Row } from "./layout";

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

const Backdrop = styled.View`
  flex: 1;
  justify-content: center;
  padding: 64px ${spacing.xl}px;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const Panel = styled.View`
  flex-shrink: 1;
  gap: ${spacing.lg}px;
  padding: ${spacing.xl}px ${spacing.xl}px ${spacing.md}px;
  border-radius: ${radius.xl}px;
  background-color: ${({ theme }) => theme.colors.elevation.level3};
`;

const Actions = styled(Row)`
  flex-wrap: wrap;
  justify-content: flex-end;
`;

/** Asks before a destructive action. It is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <AppModal title={title} onClose={onCancel}>
      <Backdrop>
        <Panel>
          <ScrollView tabIndex={0}>
            <Column $gap="lg">
              <AppText role="heading" variant="titleLarge">
                {title}
              </AppText>
              {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
            </Column>
          </ScrollView>
          <Actions>
            <AppButton
              variant="text"
              label={cancelLabel ?? t("common.cancel")}
              onPress={onCancel}
            />
            <AppButton variant="destructive" label={confirmLabel} onPress={onConfirm} />
          </Actions>
        </Panel>
      </Backdrop>
    </AppModal>
  );
}

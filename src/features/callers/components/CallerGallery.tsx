import {
  type CallerId,
  FAJR_CALLER_IDS,
  STANDARD_CALLER_IDS,
} from "@wakeline/common/callers/callerIds";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../components/AppText";
import { Fill, Row } from "../../../components/layout";
import { ModalScreen } from "../../../components/ModalScreen";
import { PreviewButton } from "../../../components/PreviewButton";
import { ScrollContent } from "../../../components/ScrollContent";
import { SectionTitle } from "../../../components/Section";
import { Touchable } from "../../../components/Touchable";
import { useAudioPreview } from "../../../hooks/useAudioPreview";
import { useIsTextLarge } from "../../../hooks/useIsTextLarge";
import { radius, spacing } from "../../../theme/tokens";
import { getCallerName, getCallerRole } from "../services/callerTexts";
import { previewCaller } from "../services/previewCaller";
import { CallerAvatar } from "./CallerAvatar";

export interface CallerSelectionProps {
  value: CallerId | "random";
  isFajr: boolean;
  onChange: (callerId: CallerId | "random") => void;
}

const CallerCard = styled(Row)<{ $isSelected: boolean }>`
  padding-inline-end: ${spacing.md}px;
  border: 2px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.card)};
  border-radius: ${radius.lg}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const SelectArea = styled(Touchable)`
  flex: 1;
  padding: ${spacing.md}px;
`;

export function CallerGallery({
  value,
  isFajr,
  onChange,
  onClose,
}: CallerSelectionProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { playingId, togglePreview } = useAudioPreview<CallerId>();
  const isTextLarge = useIsTextLarge();

  function renderCaller(callerId: CallerId | "random"): ReactNode {
    const name = getCallerName(t, callerId);
    const roleText = <AppText color="onSurfaceVariant">{getCallerRole(t, callerId)}</AppText>;
    return (
      <CallerCard key={callerId} $isSelected={callerId === value}>
        <SelectArea
          role="radio"
          aria-checked={callerId === value}
          onPress={() => onChange(callerId)}
        >
          <Row $gap="md">
            <CallerAvatar callerId={callerId} isFajr={isFajr} size={72} />
            <Fill>
              <AppText variant="titleLarge">{name}</AppText>
              {!isTextLarge && roleText}
            </Fill>
          </Row>
          {isTextLarge && roleText}
        </SelectArea>
        {callerId !== "random" && (
          <PreviewButton
            name={name}
            isPlaying={playingId === callerId}
            onPress={() =>
              togglePreview(callerId, (services, signal) =>
                previewCaller(services, callerId, signal),
              )
            }
          />
        )}
      </CallerCard>
    );
  }

  return (
    <ModalScreen title={t("callers.title")} onClose={onClose}>
      <ScrollContent>
        {isFajr && <AppText color="onSurfaceVariant">{t("callers.fajrOnly")}</AppText>}
        {renderCaller("random")}
        {!isFajr && STANDARD_CALLER_IDS.map(renderCaller)}
        <SectionTitle>{t("callers.fajrTitle")}</SectionTitle>
        {FAJR_CALLER_IDS.map(renderCaller)}
      </ScrollContent>
    </ModalScreen>
  );
}

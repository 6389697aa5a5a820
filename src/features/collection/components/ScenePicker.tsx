import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../components/AppText";
import { Scene } from "../../../components/art/Scene";
import { ModalScreen } from "../../../components/ModalScreen";
import { ScrollContent } from "../../../components/ScrollContent";
import { Touchable } from "../../../components/Touchable";
import { findLock } from "../../../core/progress/rewardAccess";
import { useIsTextLarge } from "../../../hooks/useIsTextLarge";
import { SCENE_IDS, type SceneId } from "../../../models/artIds";
import { radius, spacing } from "../../../theme/tokens";
import { useRewardAccess } from "../hooks/useRewardAccess";
import { describeLock, getItemName } from "../services/rewardTexts";
import { LockMark } from "./rewards/LockMark";

export interface SceneSelectionProps {
  value: SceneId;
  onChange: (sceneId: SceneId) => void;
}

const Grid = styled.View`
  flex-flow: row wrap;
  justify-content: space-between;
  row-gap: ${spacing.md}px;
`;

const Tile = styled(Touchable)<{ $isSelected: boolean; $isFullWidth: boolean }>`
  width: ${({ $isFullWidth }) => ($isFullWidth ? 100 : 48.2)}%;
  padding: 2px;
  border: 2px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.card)};
  border-radius: ${radius.lg}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Thumbnail = styled.View`
  aspect-ratio: 1.2;
  overflow: hidden;
  border-radius: ${radius.md}px;
`;

const Caption = styled.View`
  padding: ${spacing.sm}px;
`;

function SceneTile({
  sceneId,
  value,
  onChange,
}: SceneSelectionProps & { sceneId: SceneId }): ReactNode {
  const { t } = useTranslation();
  const lock = findLock(sceneId, useRewardAccess());
  const isTextLarge = useIsTextLarge();
  const isSelected = sceneId === value;

  return (
    <Tile
      role="radio"
      aria-checked={isSelected}
      disabled={lock !== null}
      $keepsOpacity
      $isSelected={isSelected}
      $isFullWidth={isTextLarge}
      onPress={() => onChange(sceneId)}
    >
      <Thumbnail>
        <Scene sceneId={sceneId} />
        {lock && <LockMark lock={lock} />}
      </Thumbnail>
      <Caption>
        <AppText variant="titleSmall" color={isSelected ? "primary" : "onSurface"}>
          {getItemName(t, sceneId)}
        </AppText>
        {lock && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {describeLock(t, lock)}
          </AppText>
        )}
      </Caption>
    </Tile>
  );
}

export function ScenePicker({
  onClose,
  ...selection
}: SceneSelectionProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <ModalScreen title={t("collection.background")} onClose={onClose}>
      <ScrollContent>
        <Grid role="radiogroup">
          {SCENE_IDS.map((sceneId) => (
            <SceneTile key={sceneId} sceneId={sceneId} {...selection} />
          ))}
        </Grid>
      </ScrollContent>
    </ModalScreen>
  );
}

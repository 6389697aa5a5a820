import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { userSettingsAtom } from "../../../atoms/settings";
import { AppButton } from "../../../components/AppButton";
import { EmptyStateArt } from "../../../components/art/EmptyStateArt";
import { CenteredColumn } from "../../../components/layout";
import { SafeAreaFrame } from "../../../components/SafeAreaFrame";
import { ScrollContent } from "../../../components/ScrollContent";
import { spacing } from "../../../theme/tokens";
import { ScreenPulse } from "../../wake";
import { RingSummary } from "../components/RingSummary";
import { useToolRings } from "../hooks/useToolRings";

const ART_SIZE = 224;
const COMPACT_ART_SIZE = 112;

const Content = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: ${spacing.lg}px;
`;

/** Shows every ringing timer and event. One tap stops them all. */
export function ToolRingScreen(): ReactNode {
  const { t } = useTranslation();
  const { rings, stopAllRings } = useToolRings();
  const { strongAlerts } = useAtomValue(userSettingsAtom);
  const hasTimer = rings.some(({ occurrence }) => occurrence.kind === "timer");

  return (
    <SafeAreaFrame
      background={strongAlerts && <ScreenPulse />}
      footer={
        <AppButton size="ringing" icon="stop" label={t("common.stop")} onPress={stopAllRings} />
      }
    >
      <ScrollContent>
        <Content>
          <CenteredColumn>
            <EmptyStateArt
              subject={hasTimer ? "timers" : "events"}
              size={rings.length > 1 ? COMPACT_ART_SIZE : ART_SIZE}
            />
          </CenteredColumn>
          {rings.map((ring) => (
            <RingSummary key={ring.occurrence.id} {...ring} />
          ))}
        </Content>
      </ScrollContent>
    </SafeAreaFrame>
  );
}

import Slider from "@react-native-community/slider";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { AppIcon } from "../../../components/AppIcon";
import { Row } from "../../../components/layout";
import { PreviewButton } from "../../../components/PreviewButton";
import { SelectRow } from "../../../components/SelectRow";
import { useAudioPreview } from "../../../hooks/useAudioPreview";
import type { QuietTone, WakeOptions } from "../../../models/Alarm";
import { getToneSoundName, QUIET_TONE_IDS } from "../../../models/tones";
import { spacing, touchTarget } from "../../../theme/tokens";

const VOLUME_STEP = 0.05;
const SLIDER_STYLE = { flex: 1, height: touchTarget.standard };

type QuietTones = WakeOptions["quietTones"];

const VolumeRow = styled(Row)`
  gap: ${spacing.lg}px;
  padding: 0 ${spacing.lg}px ${spacing.sm}px;
`;

export function QuietToneFields({
  value,
  onChange,
}: {
  value: QuietTones;
  onChange: (tones: QuietTones) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playingId, togglePreview } = useAudioPreview<number>();
  const toneOptions = QUIET_TONE_IDS.map((toneId) => ({
    value: toneId,
    label: t(`tones.${toneId}`),
  }));

  function replaceTone(index: number, tone: QuietTone): void {
    const tones: QuietTones = [...value];
    tones[index] = tone;
    onChange(tones);
  }

  return value.map(({ toneId, volume }, index) => {
    const title = t("alarmForm.quietStage", { number: index + 1 });
    return (
      <Fragment key={index}>
        <SelectRow
          icon="music-note-outline"
          title={title}
          options={toneOptions}
          value={toneId}
          onChange={(nextToneId) => replaceTone(index, { toneId: nextToneId, volume })}
        />
        <VolumeRow>
          <AppIcon name="volume-medium" />
          <Slider
            accessibilityLabel={`${title}, ${t("alarmForm.volume")}`}
            style={SLIDER_STYLE}
            minimumValue={VOLUME_STEP}
            maximumValue={1}
            step={VOLUME_STEP}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            value={volume}
            onValueChange={(nextVolume) =>
              replaceTone(index, { toneId, volume: Number(nextVolume.toFixed(2)) })
            }
          />
          <PreviewButton
            name={title}
            isPlaying={playingId === index}
            onPress={() =>
              togglePreview(index, ({ audioPlayer }, signal) =>
                audioPlayer.play(getToneSoundName(toneId), { volume, signal }),
              )
            }
          />
        </VolumeRow>
      </Fragment>
    );
  });
}

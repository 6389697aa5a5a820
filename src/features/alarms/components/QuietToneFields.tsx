import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppIcon } from "../../../components/AppIcon";
import { AppSlider } from "../../../components/AppSlider";
import { Row } from "../../../components/layout";
import { PreviewButton } from "../../../components/PreviewButton";
import { SelectRow } from "../../../components/SelectRow";
import { useAudioPreview } from "../../../hooks/useAudioPreview";
import type { QuietTone, WakeOptions } from "../../../models/Alarm";
import { getToneSoundName, QUIET_TONE_IDS } from "../../../models/tones";
import { spacing } from "../../../theme/tokens";

const MAX_PERCENT = 100;
const STEP_PERCENT = 5;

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
          <AppSlider
            label={`${title}, ${t("alarmForm.volume")}`}
            minimumValue={STEP_PERCENT}
            maximumValue={MAX_PERCENT}
            step={STEP_PERCENT}
            value={Math.round(volume * MAX_PERCENT)}
            onValueChange={(percent) =>
              replaceTone(index, { toneId, volume: percent / MAX_PERCENT })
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

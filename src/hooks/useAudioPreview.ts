import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Services } from "../atoms/Services";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useRunAction } from "./useRunAction";

type PlayPreview = (services: Services, signal: AbortSignal) => Promise<void>;

interface AudioPreview<Id> {
  playingId: Id | undefined;
  /** Starts `play`, or stops it if `id` is already playing. */
  togglePreview: (id: Id, play: PlayPreview) => Promise<void>;
}

/** Plays one preview at a time, and stops it when the screen is no longer visible. */
export function useAudioPreview<Id>(): AudioPreview<Id> {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const isVisible = useIsScreenVisible();
  const [playing, setPlaying] = useState<{ id: Id; controller: AbortController } | null>(null);

  useEffect(() => () => playing?.controller.abort(), [playing, isVisible]);

  async function togglePreview(id: Id, play: PlayPreview): Promise<void> {
    playing?.controller.abort();
    if (playing?.id === id) return;

    const started = { id, controller: new AbortController() };
    setPlaying(started);
    await runAction(
      (services) => play(services, started.controller.signal),
      t("common.actionFailed"),
    );
    setPlaying((current) => (current === started ? null : current));
  }

  return { playingId: playing?.id, togglePreview };
}

import { useEffect, useState } from "react";

import { bedsideBrightnessAtom } from "../../../atoms/tools";
import { useIsScreenReaderEnabled } from "../../../hooks/useIsScreenReaderEnabled";
import { useRunAction } from "../../../hooks/useRunAction";
import { useServices } from "../../../hooks/useServices";

const CONTROLS_TIMEOUT_MS = 6_000;

interface BedsideControlsState {
  brightness: number;
  areControlsVisible: boolean;
  toggleControls: () => void;
  previewBrightness: (brightness: number) => void;
  saveBrightness: (brightness: number) => void;
}

/** The controls hide after a period without changes, unless a screen reader is running. */
export function useBedsideControls(): BedsideControlsState {
  const { store } = useServices();
  const runAction = useRunAction();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [brightness, setBrightness] = useState(() => store.get(bedsideBrightnessAtom));
  const [areControlsVisible, setAreControlsVisible] = useState(true);

  useEffect(() => {
    if (!areControlsVisible || isScreenReaderEnabled) return undefined;
    const timeout = setTimeout(() => setAreControlsVisible(false), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [areControlsVisible, brightness, isScreenReaderEnabled]);

  return {
    brightness,
    areControlsVisible,
    toggleControls: () => setAreControlsVisible(!areControlsVisible),
    previewBrightness: setBrightness,
    saveBrightness(value) {
      setBrightness(value);
      void runAction((services) => bedsideBrightnessAtom.update(services, () => value));
    },
  };
}

import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { snackbarMessageAtom } from "../../../atoms/snackbar";
import { useEditorExit } from "../../../hooks/useEditorExit";
import { useLengthValidator } from "../../../hooks/useLengthValidator";
import { MAX_LABEL_LENGTH } from "../../../models/primitives";
import { useStartTimer } from "./useStartTimer";

interface TimerEditor {
  entry: string;
  entryError: string | undefined;
  label: string;
  discardDialog: ReactNode;
  changeEntry: (entry: string) => void;
  changeLabel: (label: string) => void;
  submitDuration: (durationMs: number) => void;
}

export function useTimerEditor(): TimerEditor {
  const { t } = useTranslation();
  const startTimer = useStartTimer();
  const showMessage = useSetAtom(snackbarMessageAtom);
  const validateLabel = useLengthValidator(MAX_LABEL_LENGTH);
  const [entry, setEntry] = useState("");
  const [label, setLabel] = useState("");
  const [isZeroSubmitted, setIsZeroSubmitted] = useState(false);
  const trimmedLabel = label.trim();
  const { discardDialog, submitAction } = useEditorExit({
    hasUnsavedChanges: entry !== "" || trimmedLabel !== "",
  });

  return {
    entry,
    entryError: isZeroSubmitted && entry === "" ? t("timers.zeroDuration") : undefined,
    label,
    discardDialog,
    changeEntry: (digits) => setEntry(digits.replace(/^0+/, "")),
    changeLabel: setLabel,
    submitDuration(durationMs) {
      setIsZeroSubmitted(durationMs === 0);
      const labelError = validateLabel(label);
      // The field shows the error too, but may be scrolled out of view.
      if (labelError !== undefined) showMessage({ text: labelError });
      if (durationMs === 0 || labelError !== undefined) return;
      void submitAction(() => startTimer({ label: trimmedLabel, durationMs }));
    },
  };
}

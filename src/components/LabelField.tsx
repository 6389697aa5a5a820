import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_LABEL_LENGTH } from "../models/primitives";
import { TextField } from "./TextField";

interface LabelFieldProps {
  value: string;
  onChange: (label: string) => void;
}

export function LabelField({ value, onChange }: LabelFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("common.label")}
      value={value}
      lengthLimit={MAX_LABEL_LENGTH}
      onChangeText={onChange}
    />
  );
}

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "../../../components/TextField";
import { useSettings } from "../../../hooks/useSettings";
import { MAX_NAME_LENGTH } from "../../../models/Settings";

/** Saves the name as it is typed, for as long as it is within the limit. */
export function NameField(): ReactNode {
  const { t } = useTranslation();
  const [settings, saveSettings] = useSettings();
  const [text, setText] = useState(settings.firstName);

  function handleChange(typedText: string): void {
    setText(typedText);
    const firstName = typedText.trim();
    if (firstName.length <= MAX_NAME_LENGTH) void saveSettings({ firstName });
  }

  return (
    <TextField
      label={t("settings.name")}
      autoComplete="given-name"
      autoCapitalize="words"
      value={text}
      lengthLimit={MAX_NAME_LENGTH}
      onChangeText={handleChange}
    />
  );
}

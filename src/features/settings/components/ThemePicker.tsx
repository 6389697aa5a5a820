import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { Column } from "../../../components/layout";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useSettings } from "../../../hooks/useSettings";
import { THEME_IDS } from "../../../models/Settings";
import { ThemeSwatch } from "./ThemeSwatch";

const Grid = styled.View`
  flex-flow: row wrap;
`;

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const [settings, saveSettings] = useSettings();

  return (
    <Column $gap="lg">
      <SegmentedControl
        options={[
          { value: null, label: t("settings.automatic") },
          { value: false, label: t("settings.light") },
          { value: true, label: t("settings.dark") },
        ]}
        value={settings.darkMode}
        onChange={(darkMode) => saveSettings({ darkMode })}
      />
      <Grid role="radiogroup" aria-label={t("settings.theme")}>
        {THEME_IDS.map((themeId) => (
          <ThemeSwatch
            key={themeId}
            themeId={themeId}
            isSelected={themeId === settings.themeId}
            onSelect={() => saveSettings({ themeId })}
          />
        ))}
      </Grid>
    </Column>
  );
}

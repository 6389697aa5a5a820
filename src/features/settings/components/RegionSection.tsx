import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { interfaceLocaleAtom } from "../../../atoms/localization";
import { Section } from "../../../components/Section";
import { SelectRow } from "../../../components/SelectRow";
import { getNativeDigits, WESTERN_DIGITS } from "../../../core/i18n/digits";
import { useSettings } from "../../../hooks/useSettings";
import { useIsCallVoiceMissing } from "../hooks/useIsCallVoiceMissing";
import { CallLanguageRow, InterfaceLanguageRow } from "./LanguageRows";

export function RegionSection(): ReactNode {
  const { t } = useTranslation();
  const [settings, saveSettings] = useSettings();
  const nativeDigits = getNativeDigits(useAtomValue(interfaceLocaleAtom));
  const isCallVoiceMissing = useIsCallVoiceMissing();

  return (
    <Section footnote={isCallVoiceMissing ? t("settings.noVoice") : undefined}>
      <InterfaceLanguageRow />
      <CallLanguageRow />
      <SelectRow
        icon="clock-outline"
        title={t("settings.timeFormat")}
        options={[
          { value: "system", label: t("settings.followPhone") },
          { value: "12h", label: t("time.hours", { value: 12 }) },
          { value: "24h", label: t("time.hours", { value: 24 }) },
        ]}
        value={settings.timeFormat}
        onChange={(timeFormat) => saveSettings({ timeFormat })}
      />
      {nativeDigits !== undefined && (
        <SelectRow
          icon="numeric"
          title={t("settings.digits")}
          options={[
            { value: "locale", label: t("settings.automatic") },
            { value: "native", label: nativeDigits },
            { value: "western", label: WESTERN_DIGITS },
          ]}
          value={settings.digits}
          onChange={(digits) => saveSettings({ digits })}
        />
      )}
    </Section>
  );
}

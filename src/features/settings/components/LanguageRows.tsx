import {
  getLocale,
  INTERFACE_LOCALE_TAGS,
  LOCALE_TAGS,
  type LocaleTag,
} from "@wakeline/common/locales/locales";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Option } from "../../../components/RadioRow";
import { SearchableSelectRow } from "../../../components/SearchableSelectRow";
import { useRunAction } from "../../../hooks/useRunAction";
import { useSettings } from "../../../hooks/useSettings";
import { changeInterfaceLocale } from "../services/changeInterfaceLocale";

function listLanguageOptions(tags: LocaleTag[], defaultLabel: string): Option<string | null>[] {
  const locales = tags
    .map(getLocale)
    .sort((left, right) => (left.englishName < right.englishName ? -1 : 1));
  return [
    { value: null, label: defaultLabel },
    ...locales.map(({ tag, nativeName, englishName }) => ({
      value: tag,
      label: nativeName,
      description: englishName,
    })),
  ];
}

export function InterfaceLanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [settings] = useSettings();
  const runAction = useRunAction();

  return (
    <SearchableSelectRow
      icon="translate"
      title={t("settings.language")}
      note={t("settings.translationNote")}
      options={listLanguageOptions(INTERFACE_LOCALE_TAGS, t("settings.followPhone"))}
      value={settings.locale}
      onChange={(locale) => runAction((services) => changeInterfaceLocale(services, locale))}
    />
  );
}

export function CallLanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [settings, saveSettings] = useSettings();

  return (
    <SearchableSelectRow
      icon="account-voice"
      title={t("settings.callLanguage")}
      note={t("settings.translationNote")}
      options={listLanguageOptions(LOCALE_TAGS, t("settings.followApp"))}
      value={settings.callLocale}
      onChange={(callLocale) => saveSettings({ callLocale })}
    />
  );
}

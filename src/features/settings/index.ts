import type { Feature } from "../Feature";
import { AppearanceScreen } from "./screens/AppearanceScreen";
import { CreditsScreen } from "./screens/CreditsScreen";
import { PrivacyScreen } from "./screens/PrivacyScreen";
import { SettingsOverviewScreen } from "./screens/SettingsOverviewScreen";

export { InterfaceLanguageRow } from "./components/LanguageRows";
export { NameField } from "./components/NameField";
export { PrivacySummary } from "./components/PrivacySummary";
export { ThemePicker } from "./components/ThemePicker";

export const settingsFeature: Feature = {
  tabScreens: { Settings: SettingsOverviewScreen },
  stackScreens: { Appearance: AppearanceScreen, Privacy: PrivacyScreen, Credits: CreditsScreen },
};

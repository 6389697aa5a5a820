import { applyLayoutDirection, loadInterfaceLanguage } from "../../../atoms/localization";
import type { Services } from "../../../atoms/Services";
import { changeSettings } from "../../../atoms/settings";

/** A null `locale` follows the phone. A change of direction reloads the app after the write. */
export async function changeInterfaceLocale(
  services: Services,
  locale: string | null,
): Promise<void> {
  await changeSettings(services, { locale });
  await loadInterfaceLanguage(services);
  applyLayoutDirection(services);
}

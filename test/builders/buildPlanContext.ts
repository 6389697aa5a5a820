import { createFormatter } from "../../src/core/i18n/createFormatter";
import { createI18n } from "../../src/core/i18n/createI18n";
import type { Clock } from "../../src/core/platform/Clock";
import { createPlanContext } from "../../src/core/scheduling/planContext";
import { DEFAULT_SETTINGS } from "../../src/models/Settings";

const { t } = createI18n({ locale: "en", translation: {}, formatNumber: String });

export function buildFormatter(overrides: Partial<Parameters<typeof createFormatter>[0]> = {}) {
  return createFormatter({
    t,
    locale: "en",
    localizeDigits: String,
    uses24HourClock: true,
    firstWeekday: 1,
    ...overrides,
  });
}

export function buildPlanContext(clock: Clock) {
  return createPlanContext({ clock, formatter: buildFormatter(), settings: DEFAULT_SETTINGS, t });
}

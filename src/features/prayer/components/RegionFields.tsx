import { useAtomValue } from "jotai";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { interfaceLocaleAtom } from "../../../atoms/localization";
import { ListRow } from "../../../components/ListRow";
import { SearchableSelectRow } from "../../../components/SearchableSelectRow";
import { Section } from "../../../components/Section";
import { listCountries } from "../../../core/cities/listCountries";
import { listTimeZones } from "../../../core/cities/listTimeZones";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { useAsyncData } from "../../../hooks/useAsyncData";
import type { PrayerLocation } from "../../../models/PrayerConfig";
import type { ResolvedCoordinates } from "../services/resolveCoordinates";

interface RegionFieldsProps extends ResolvedCoordinates {
  onChange: (location: PrayerLocation) => void;
}

/** The country and the time zone of typed coordinates. */
export function RegionFields({
  location,
  nearestCityName,
  distanceKm,
  onChange,
}: RegionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const locale = useAtomValue(interfaceLocaleAtom);
  const loadCountries = useCallback(() => listCountries(locale), [locale]);
  const loadTimeZones = useCallback(
    () => listTimeZones(location.countryCode),
    [location.countryCode],
  );
  const countries = useAsyncData(loadCountries).data ?? [];
  const timeZones = useAsyncData(loadTimeZones).data ?? [];
  // On an older phone the current zone can be a substitute that no city lists.
  const timeZoneIds = new Set([...timeZones.map(({ id }) => id), location.timeZone]);
  const distance = t("prayerLocation.distance", { value: Math.round(distanceKm) });

  return (
    <Section>
      <ListRow
        icon="map-marker-radius-outline"
        title={t("prayerLocation.nearestCity")}
        description={joinDetails([nearestCityName, distance])}
      />
      <SearchableSelectRow
        icon="flag-outline"
        title={t("prayerLocation.country")}
        options={countries.map(({ code, name }) => ({ value: code, label: name }))}
        value={location.countryCode}
        onChange={(countryCode) => onChange({ ...location, countryCode })}
      />
      <SearchableSelectRow
        icon="web-clock"
        title={t("prayerLocation.timeZone")}
        options={[...timeZoneIds].map((id) => ({ value: id, label: id.replaceAll("_", " ") }))}
        value={location.timeZone}
        onChange={(timeZone) => onChange({ ...location, timeZone })}
      />
    </Section>
  );
}

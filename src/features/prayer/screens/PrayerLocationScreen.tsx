import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { EmptyState } from "../../../components/EmptyState";
import { ListRow } from "../../../components/ListRow";
import { LoadingIndicator } from "../../../components/LoadingIndicator";
import { Screen } from "../../../components/Screen";
import { SearchField } from "../../../components/SearchField";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { CityDataFailure } from "../components/CityDataFailure";
import { useCitySearch } from "../hooks/useCitySearch";

export function PrayerLocationScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, setQuery, results, selectCity } = useCitySearch();

  function renderEmptyList(): ReactElement {
    if (results.hasFailed) return <CityDataFailure onRetry={results.retry} />;
    if (query.trim() === "")
      return <EmptyState subject="prayer" message={t("prayerLocation.privacy")} />;
    if (results.data === null) return <LoadingIndicator label={t("prayerLocation.search")} />;
    return <EmptyState subject="search" message={t("common.noResults")} />;
  }

  return (
    <Screen
      title={t("prayerLocation.choose")}
      footer={
        <AppButton
          variant="tonal"
          icon="crosshairs"
          label={t("prayerLocation.enterCoordinates")}
          onPress={() => navigation.navigate("PrayerCoordinates")}
        />
      }
    >
      <SearchField autoFocus label={t("prayerLocation.search")} value={query} onChange={setQuery} />
      <FlatList
        data={results.data}
        keyExtractor={({ id }) => String(id)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: city }) => (
          <ListRow
            icon="map-marker-outline"
            title={city.name}
            description={joinDetails([city.regionName, city.countryName])}
            onPress={() => selectCity(city)}
          />
        )}
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}

import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  useNavigation,
} from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { prayerConfigAtom } from "../../../atoms/prayer";
import type { Axis } from "../../../core/cities/parseCoordinate";
import { parseCoordinates } from "../../../core/cities/parseCoordinates";
import { type AsyncData, useAsyncData } from "../../../hooks/useAsyncData";
import type { PrayerLocation } from "../../../models/PrayerConfig";
import { describeCoordinatesError } from "../services/inputErrorTexts";
import { resolveCoordinates, type ResolvedCoordinates } from "../services/resolveCoordinates";
import { usePrayerConfigActions } from "./usePrayerConfigActions";

interface CoordinatesForm {
  texts: Record<Axis, string>;
  /** The data is null while the texts are invalid. */
  resolved: AsyncData<ResolvedCoordinates | null>;
  hasChanges: boolean;
  getErrorMessage: (axis: Axis) => string | undefined;
  changeText: (axis: Axis, text: string) => void;
  /** Replaces the zone and the country of the nearest city. */
  setOverride: (location: PrayerLocation) => void;
  submitForm: () => Promise<boolean>;
}

/** Without the city search in the stack, going back leads to the screen that opened the search. */
function removeCitySearchRoute(state: NavigationState): NavigationAction {
  const routes = state.routes.filter(({ name }) => name !== "PrayerLocation");
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

export function useCoordinatesForm(): CoordinatesForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveLocation } = usePrayerConfigActions();
  const location = useAtomValue(prayerConfigAtom)?.location ?? null;
  const [initialLocation] = useState(location?.cityId === undefined ? location : null);
  const initialTexts = {
    lat: String(initialLocation?.lat ?? ""),
    lng: String(initialLocation?.lng ?? ""),
  };
  const [texts, setTexts] = useState(initialTexts);
  const [override, setOverride] = useState(initialLocation);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const parsed = useMemo(() => parseCoordinates(texts.lat, texts.lng), [texts]);
  const resolved = useAsyncData(
    useCallback(
      async () => (parsed.isOk ? resolveCoordinates(parsed.coordinates, override) : null),
      [override, parsed],
    ),
  );

  function getErrorMessage(axis: Axis): string | undefined {
    if (!isSubmitted || parsed.isOk || parsed.axis !== axis) return undefined;
    return describeCoordinatesError(t, parsed.cause, axis);
  }

  function changeText(axis: Axis, text: string): void {
    const otherAxis = axis === "lat" ? "lng" : "lat";
    // A pasted pair replaces the stored value in the other field, but never text that was typed.
    const replacesOtherText =
      texts[otherAxis] === initialTexts[otherAxis] && parseCoordinates(text).isOk;
    const otherText = replacesOtherText ? "" : texts[otherAxis];
    setTexts({ ...texts, [axis]: text, [otherAxis]: otherText });
  }

  async function submitForm(): Promise<boolean> {
    setIsSubmitted(true);
    if (!parsed.isOk || resolved.data === null) return false;
    const isSaved = await saveLocation(resolved.data.location);
    if (isSaved) navigation.dispatch(removeCitySearchRoute);
    return isSaved;
  }

  return {
    texts,
    resolved,
    hasChanges:
      texts.lat !== initialTexts.lat ||
      texts.lng !== initialTexts.lng ||
      override !== initialLocation,
    getErrorMessage,
    changeText,
    setOverride,
    submitForm,
  };
}

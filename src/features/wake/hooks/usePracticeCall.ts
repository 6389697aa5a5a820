import { useNavigation, useRoute } from "@react-navigation/native";
import { atom, useAtomValue, useStore } from "jotai";
import { useEffect } from "react";

import { shownSessionAtom } from "../../../atoms/wake";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import type { StackRoute } from "../../../navigation/types";
import { useWakeDispatch } from "./useWakeDispatch";

const isPracticeShownAtom = atom((get) => get(shownSessionAtom)?.kind === "practice");

/** Runs one practice call, and leaves its screen when the call ends or is no longer visible. */
export function usePracticeCall(): { isShown: boolean } {
  const navigation = useNavigation();
  const { params } = useRoute<StackRoute<"PracticeCall">>();
  const store = useStore();
  const dispatch = useWakeDispatch();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    function leaveIfEnded(): void {
      if (!store.get(isPracticeShownAtom) && navigation.isFocused()) navigation.goBack();
    }

    dispatch({ type: "practiceStarted", ...params });
    leaveIfEnded();
    const unsubscribe = store.sub(isPracticeShownAtom, leaveIfEnded);
    return () => {
      unsubscribe();
      dispatch({ type: "practiceStopped", kind: "practice" });
    };
  }, [dispatch, navigation, params, store]);

  useEffect(() => {
    if (!isVisible) dispatch({ type: "practiceStopped", kind: "practice" });
  }, [dispatch, isVisible]);

  return { isShown: useAtomValue(isPracticeShownAtom) };
}

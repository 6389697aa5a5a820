import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isTrialNoticeDismissedAtom } from "../../../atoms/premium";
import { AppButton } from "../../../components/AppButton";
import { Notice } from "../../../components/Notice";
import { useRunAction } from "../../../hooks/useRunAction";
import { useAccess } from "../hooks/useAccess";

const NOTICE_DAY_COUNT = 2;

/** The trial's remaining days and, near its end, one notice that stays dismissed. */
export function TrialStatus(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { isSubscribed, trialDaysLeft } = useAccess();
  const isNoticeDismissed = useAtomValue(isTrialNoticeDismissedAtom);
  if (isSubscribed || trialDaysLeft === 0) return null;

  function dismissNotice(): void {
    void runAction((services) => isTrialNoticeDismissedAtom.update(services, () => true));
  }

  return (
    <>
      <AppButton
        variant="tonal"
        icon="crown-outline"
        label={t("premium.trialLeft", { count: trialDaysLeft })}
        onPress={() => navigation.navigate("Premium")}
      />
      {trialDaysLeft <= NOTICE_DAY_COUNT && !isNoticeDismissed && (
        <Notice
          severity="info"
          message={t("premium.trialEnding")}
          actions={[{ label: t("common.close"), onPress: dismissNotice }]}
        />
      )}
    </>
  );
}

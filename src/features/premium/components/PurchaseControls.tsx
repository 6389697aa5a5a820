import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Notice } from "../../../components/Notice";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useAccess } from "../hooks/useAccess";
import { useStorefront } from "../hooks/useStorefront";
import { describeOffer } from "../services/accessTexts";

export function PurchaseControls(): ReactNode {
  const { t } = useTranslation();
  const { isSubscribed } = useAccess();
  const storefront = useStorefront();
  const { offer, problem, isBusy } = storefront;
  useAnnouncement(problem && t(`premium.outcomes.${problem}`));
  if (isSubscribed)
    return (
      <AppButton variant="tonal" label={t("premium.manage")} onPress={storefront.openManagement} />
    );

  const isAwaitingConfirmation = problem === "pending" || problem === "unverified";
  return (
    <>
      {problem !== null && (
        <Notice
          severity={isAwaitingConfirmation ? "info" : "error"}
          message={t(`premium.outcomes.${problem}`)}
        />
      )}
      {offer !== null && (
        <AppText variant="titleLarge" isCentered>
          {describeOffer(t, offer)}
        </AppText>
      )}
      {offer !== null || isBusy ? (
        <AppButton
          label={t("premium.subscribe")}
          isLoading={isBusy}
          onPress={storefront.startPurchase}
        />
      ) : (
        <AppButton label={t("common.retry")} onPress={storefront.loadOffer} />
      )}
      <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
        {t("premium.terms")}
      </AppText>
      <AppButton
        variant="text"
        label={t("premium.restore")}
        disabled={isBusy}
        onPress={storefront.startRestore}
      />
    </>
  );
}

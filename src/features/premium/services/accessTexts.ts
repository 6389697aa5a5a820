import type { TFunction } from "i18next";

import type { SubscriptionOffer } from "../../../core/platform/Billing";
import type { Access } from "../../../core/premium/access";

export function describeAccess(t: TFunction, { isSubscribed, trialDaysLeft }: Access): string {
  if (isSubscribed) return t("premium.subscribed");
  return trialDaysLeft > 0
    ? t("premium.trialLeft", { count: trialDaysLeft })
    : t("premium.freePlan");
}

/** The store's purchase sheet states any period other than a month or a year. */
export function describeOffer(
  t: TFunction,
  { localizedPrice: price, billingPeriod }: SubscriptionOffer,
): string {
  if (billingPeriod === "P1M") return t("premium.monthly", { price });
  return billingPeriod === "P1Y" ? t("premium.yearly", { price }) : price;
}

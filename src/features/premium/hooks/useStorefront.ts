import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Services } from "../../../atoms/Services";
import type { SubscriptionOffer } from "../../../core/platform/Billing";
import { useRunAction } from "../../../hooks/useRunAction";
import { useServices } from "../../../hooks/useServices";
import {
  loadPremiumOffer,
  purchasePremium,
  type PurchaseProblem,
  restorePremium,
} from "../services/purchases";

interface Storefront {
  /** Null until the store has answered. */
  offer: SubscriptionOffer | null;
  problem: PurchaseProblem | "storeFailed" | null;
  isBusy: boolean;
  loadOffer: () => void;
  startPurchase: () => void;
  startRestore: () => void;
  openManagement: () => void;
}

export function useStorefront(): Storefront {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useRunAction();
  const [offer, setOffer] = useState<Storefront["offer"]>(null);
  const [problem, setProblem] = useState<Storefront["problem"]>(null);
  const [isBusy, setIsBusy] = useState(true);

  const runStoreRequest = useCallback(
    async (request: (services: Services) => Promise<PurchaseProblem | null>) => {
      setIsBusy(true);
      try {
        setProblem(await request(services));
      } catch (error) {
        services.logError("A store request failed", error);
        setProblem("storeFailed");
      }
      setIsBusy(false);
    },
    [services],
  );

  const loadOffer = useCallback(() => {
    void runStoreRequest(async () => {
      setOffer(await loadPremiumOffer(services));
      return null;
    });
  }, [runStoreRequest, services]);

  useEffect(loadOffer, [loadOffer]);

  return {
    offer,
    problem,
    isBusy,
    loadOffer,
    startPurchase: () => runStoreRequest(purchasePremium),
    startRestore: () => runStoreRequest(restorePremium),
    openManagement: () =>
      runAction(({ billing }) => billing.openSubscriptionManagement(), t("common.actionFailed")),
  };
}

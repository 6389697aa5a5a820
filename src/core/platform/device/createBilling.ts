import { Platform } from "react-native";
import { z } from "zod";

import type { Billing, StoreReceipt } from "../Billing";
import NativeWakelineBilling from "../native/NativeWakelineBilling";

const PRODUCT_ID = "app.wakeline.premium";

const purchaseSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("purchased"), token: z.string() }),
  z.object({ status: z.literal("pending") }),
  z.object({ status: z.literal("cancelled") }),
]);

function createReceipt(token: string): StoreReceipt {
  return { store: Platform.OS === "ios" ? "apple" : "google", token };
}

export function createBilling(): Billing {
  return {
    getOffer: () => NativeWakelineBilling.getOffer(PRODUCT_ID),
    async purchase() {
      const result = purchaseSchema.parse(await NativeWakelineBilling.purchase(PRODUCT_ID));
      if (result.status !== "purchased") return result;
      return { status: "purchased", receipt: createReceipt(result.token) };
    },
    async restore() {
      const token = await NativeWakelineBilling.restore(PRODUCT_ID);
      return token ? createReceipt(token) : null;
    },
    async entitlement() {
      const token = await NativeWakelineBilling.getCurrentToken(PRODUCT_ID);
      return token ? createReceipt(token) : null;
    },
    finishPurchase: (receipt) => NativeWakelineBilling.finishPurchase(receipt.token),
    addReceiptListener(listener) {
      const subscription = NativeWakelineBilling.onPurchaseToken((token) =>
        listener(createReceipt(token)),
      );
      return () => subscription.remove();
    },
    openSubscriptionManagement: () => NativeWakelineBilling.openSubscriptionManagement(PRODUCT_ID),
  };
}

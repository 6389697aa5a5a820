import { createTestReceipt } from "../../../dev/backend/testReceipts";
import { createReceiptVerifier } from "../../../server/src/stores/createReceiptVerifier";

it("grants no test receipt when no store is configured", async () => {
  const verifyReceipt = createReceiptVerifier({ appStore: null, playStore: null });
  const receipt = createTestReceipt({ subscriptionId: "a", expiresAtMs: 4e12 });

  await expect(verifyReceipt(receipt)).rejects.toMatchObject({ code: "storeUnavailable" });
});

import { RefusalError } from "../../server/src/errors/RefusalError";
import type { VerifyReceipt } from "../../server/src/stores/Subscription";
import { parseTestReceipt } from "./testReceipts";

export const verifyTestReceipt: VerifyReceipt = async (receipt) => {
  const subscription = parseTestReceipt(receipt);
  if (!subscription) throw new RefusalError("invalidReceipt", "receipt is not a test receipt");
  return subscription;
};

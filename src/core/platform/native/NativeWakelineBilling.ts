import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

/** A token is StoreKit's signed transaction, or Play's purchase token. */
export interface Spec extends TurboModule {
  getOffer(productId: string): Promise<{ localizedPrice: string; billingPeriod: string }>;
  /** `status` is purchased, pending or cancelled. `token` is present only when purchased. */
  purchase(productId: string): Promise<{ status: string; token?: string }>;
  restore(productId: string): Promise<string | null>;
  getCurrentToken(productId: string): Promise<string | null>;
  finishPurchase(token: string): Promise<void>;
  openSubscriptionManagement(productId: string): Promise<void>;
  readonly onPurchaseToken: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WakelineBilling");

import type { Site } from '@/types/sites';

/** An app store's billing. The server verifies each receipt before it records a plan. */
export interface Billing {
  getPlan(userId: string): Promise<Site['plan']>;
  /** Resolves to the price in the user's currency, with its period, such as "$49.00 a month". */
  getPriceText(): Promise<string>;
  /** Resolves to a receipt, or to null if the user cancels. */
  purchasePlan(userId: string): Promise<string | null>;
  /** Resolves to the receipt of an earlier purchase, or to null if there is none. */
  restorePurchases(userId: string): Promise<string | null>;
}

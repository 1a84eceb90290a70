import type { Billing } from '@/services/billing';

/** Issues the receipts that the dev server's FakeReceiptVerifier accepts. */
export function createFakeBilling(): Billing {
  const receiptsByUserId = new Map<string, string>();
  return {
    getPlan: async (userId) => (receiptsByUserId.has(userId) ? 'paid' : 'free'),
    getPriceText: async () => '$49.00 a month',
    purchasePlan: async (userId) => {
      const receipt = `fake-receipt:${userId}`;
      receiptsByUserId.set(userId, receipt);
      return receipt;
    },
    restorePurchases: async (userId) => receiptsByUserId.get(userId) ?? null,
  };
}

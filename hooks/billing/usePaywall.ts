import { useState } from 'react';

import { getErrorMessage, hasErrorCode } from '@/services/api/errors';

export interface PaywallPrompt {
  reason: string;
  onClose: (isPurchased: boolean) => void;
}

export interface Paywall {
  /** Null while the Paywall is closed. */
  prompt: PaywallPrompt | null;
  /** Resolves to whether the user got the plan. */
  openPaywall: (reason: string) => Promise<boolean>;
  /**
   * Runs action. On plan_required it opens the Paywall, and runs action again after a purchase or
   * else rejects with that error.
   */
  runAction: <Result>(action: () => Promise<Result>) => Promise<Result>;
}

/** Pass the result to a PaywallSheet, rendered inside any sheet that is open at the time. */
export function usePaywall(): Paywall {
  const [prompt, setPrompt] = useState<PaywallPrompt | null>(null);

  async function openPaywall(reason: string): Promise<boolean> {
    const isPurchased = await new Promise<boolean>((onClose) => setPrompt({ reason, onClose }));
    setPrompt(null);
    return isPurchased;
  }

  async function runAction<Result>(action: () => Promise<Result>): Promise<Result> {
    try {
      return await action();
    } catch (error) {
      const isPlanRequired = hasErrorCode(error, 'plan_required');
      if (isPlanRequired && (await openPaywall(getErrorMessage(error)))) return action();
      throw error;
    }
  }

  return { prompt, openPaywall, runAction };
}

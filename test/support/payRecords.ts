import { SINGLETON_KEY } from '@/constants/planner';
import type { PayProfile } from '@/types/planner';

export function createPayProfile(profile: Partial<PayProfile> = {}): PayProfile {
  return {
    basis: 'dayRate',
    dayRate: 1000,
    travelRate: null,
    hourlyRate: 0,
    annualSalary: 0,
    usualShiftHours: 12,
    superRate: 0.12,
    savingsPct: 0.1,
    taxYear: 2027,
    taxBrackets: null,
    includesLevyAndOffset: true,
    hasStudyLoan: false,
    isLeavePaid: false,
    ...profile,
  };
}

export function createPayProfileWrite(profile: Partial<PayProfile> = {}) {
  return { kind: 'payProfile', key: SINGLETON_KEY, data: createPayProfile(profile) } as const;
}

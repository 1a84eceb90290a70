import type { PayAmounts } from '@/domain/payForecast';
import type { PayProfile } from '@/types/planner';

export const PAY_BASIS_TEXT: Record<PayProfile['basis'], { rateLabel: string; period: string }> = {
  dayRate: { rateLabel: 'Day rate', period: 'a day' },
  hourly: { rateLabel: 'Hourly rate', period: 'an hour' },
  salary: { rateLabel: 'Salary', period: 'a year' },
};

export const PAY_AMOUNTS: { key: keyof PayAmounts; label: string }[] = [
  { key: 'gross', label: 'Gross' },
  { key: 'tax', label: 'Tax' },
  { key: 'net', label: 'Take-home' },
  { key: 'superannuation', label: 'Super' },
  { key: 'savings', label: 'Savings' },
];

import { PAY_BASIS_TEXT } from '@/constants/pay';
import { getPayRate, type ScenarioChanges } from '@/domain/payForecast';
import type { PayProfile } from '@/types/planner';
import { formatCount } from '@/utils/formatCount';
import { formatRate } from '@/utils/formatMoney';

/** Returns "2026–27" for 2027. */
export function formatTaxYear(taxYear: number): string {
  return `${taxYear - 1}–${String(taxYear).slice(2)}`;
}

/** Returns "$750 a day". */
export function formatPayRate(profile: PayProfile): string {
  return `${formatRate(getPayRate(profile))} ${PAY_BASIS_TEXT[profile.basis].period}`;
}

export function formatSign(value: number): string {
  if (value === 0) return '';
  return value < 0 ? '−' : '+';
}

/** Returns "+$100 a day · +1 swing · 5 days unpaid", without the parts that are 0. */
export function formatScenarioChanges(
  { rateDelta, extraSwings, unpaidDays }: ScenarioChanges,
  basis: PayProfile['basis'],
): string {
  return [
    rateDelta !== 0 &&
      `${formatSign(rateDelta)}${formatRate(Math.abs(rateDelta))} ${PAY_BASIS_TEXT[basis].period}`,
    extraSwings !== 0 && formatSign(extraSwings) + formatCount(Math.abs(extraSwings), 'swing'),
    unpaidDays !== 0 && `${formatCount(unpaidDays, 'day')} unpaid`,
  ]
    .filter(Boolean)
    .join(' · ');
}

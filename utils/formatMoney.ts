const CURRENCY_OPTIONS = { style: 'currency', currency: 'AUD' } as const;
const centFormat = new Intl.NumberFormat('en-AU', CURRENCY_OPTIONS);
const dollarFormat = new Intl.NumberFormat('en-AU', {
  ...CURRENCY_OPTIONS,
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});

/** Returns "$1,051" or "−$1,051". */
export function formatWholeDollars(cents: number): string {
  const dollars = Math.round(Math.abs(cents) / 100);
  return `${cents < 0 && dollars > 0 ? '−' : ''}${dollarFormat.format(dollars)}`;
}

/** Returns "+$1,051", "−$1,051" or "$0". */
export function formatDollarDifference(cents: number): string {
  return `${Math.round(cents / 100) > 0 ? '+' : ''}${formatWholeDollars(cents)}`;
}

/** Returns "$750" or "$62.50". */
export function formatRate(dollars: number): string {
  return (Number.isInteger(dollars) ? dollarFormat : centFormat).format(dollars);
}

/** Returns "$500" or "$20k". */
export function formatCompactDollars(dollars: number): string {
  return dollars < 1000 ? `$${dollars}` : `$${dollars / 1000}k`;
}

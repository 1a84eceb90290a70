import type { PayAmounts, PayForecast } from '@/domain/payForecast';

function roundToDollar(cents: number): number {
  return Math.round(cents / 100) * 100;
}

function roundAmounts(amounts: PayAmounts): PayAmounts {
  const gross = roundToDollar(amounts.gross);
  const net = roundToDollar(amounts.net);
  return {
    gross,
    tax: gross - net,
    net,
    superannuation: roundToDollar(amounts.superannuation),
    savings: roundToDollar(amounts.savings),
  };
}

/**
 * Rounds forecast to whole dollars, still in cents, so that gross minus tax is take-home on screen.
 * Income tax takes the rounding difference.
 */
export function roundForecast(forecast: PayForecast): PayForecast {
  const year = roundAmounts(forecast.year);
  const lowIncomeOffset = roundToDollar(forecast.taxParts.lowIncomeOffset);
  const medicareLevy = roundToDollar(forecast.taxParts.medicareLevy);
  const studyLoanRepayment = roundToDollar(forecast.taxParts.studyLoanRepayment);
  const incomeTax = year.tax + lowIncomeOffset - medicareLevy - studyLoanRepayment;
  return {
    onDayCount: forecast.onDayCount,
    year,
    taxParts: { incomeTax, lowIncomeOffset, medicareLevy, studyLoanRepayment },
    months: forecast.months.map((month) => ({ ...month, ...roundAmounts(month) })),
  };
}

/** Australian resident tax, in dollars. A taxYear is the year in which the tax year ends. */
import { getYear } from '@/domain/calendarMonth';
import type { CalendarDate } from '@/types/calendar';
import type { TaxBracket } from '@/types/planner';
import { clampNumber } from '@/utils/clampNumber';

interface TaxYearFigures {
  lowestRate: number;
  studyLoanThresholds: [lower: number, upper: number];
}

export const FIRST_KNOWN_TAX_YEAR = 2026;
const LAST_KNOWN_TAX_YEAR = 2028;

const FIGURES_BY_TAX_YEAR: Record<number, TaxYearFigures> = {
  2026: { lowestRate: 0.16, studyLoanThresholds: [67_000, 125_000] },
  2027: { lowestRate: 0.15, studyLoanThresholds: [69_528, 129_717] },
  // The 2027–28 study loan thresholds are unpublished, so they repeat the year before.
  2028: { lowestRate: 0.14, studyLoanThresholds: [69_528, 129_717] },
};

const MEDICARE_LEVY = { threshold: 28_011, phaseInRate: 0.1, rate: 0.02 };
const STUDY_LOAN = { lowerRate: 0.15, upperRate: 0.17, maxIncomeFraction: 0.1 };
const MAX_LOW_INCOME_OFFSET = 700;
const LOW_INCOME_OFFSET_TAPER: TaxBracket[] = [
  { from: 37_500, rate: 0.05 },
  { from: 45_000, rate: 0.015 },
];

export function getTaxYear(date: CalendarDate): number {
  const year = getYear(date);
  return date.slice(5) >= '07-01' ? year + 1 : year;
}

export function getTaxYearRange(taxYear: number): {
  startDate: CalendarDate;
  endDate: CalendarDate;
} {
  return { startDate: `${taxYear - 1}-07-01`, endDate: `${taxYear}-06-30` };
}

/** Returns the year whose figures apply to taxYear: itself, or else the nearest known year. */
export function getKnownTaxYear(taxYear: number): number {
  return clampNumber(taxYear, FIRST_KNOWN_TAX_YEAR, LAST_KNOWN_TAX_YEAR);
}

export function getTaxBrackets(taxYear: number): TaxBracket[] {
  return [
    { from: 0, rate: 0 },
    { from: 18_200, rate: FIGURES_BY_TAX_YEAR[getKnownTaxYear(taxYear)].lowestRate },
    { from: 45_000, rate: 0.3 },
    { from: 135_000, rate: 0.37 },
    { from: 190_000, rate: 0.45 },
  ];
}

function roundToCent(dollars: number): number {
  return Math.round(dollars * 100) / 100;
}

/** Applies each bracket's rate to the part of income between its from and the next bracket's. */
function applyMarginalRates(income: number, brackets: readonly TaxBracket[]): number {
  const sortedBrackets = [...brackets].sort((first, second) => first.from - second.from);
  const total = sortedBrackets.reduce((sum, { from, rate }, index) => {
    const upperBound = Math.min(income, sortedBrackets[index + 1]?.from ?? Infinity);
    return sum + Math.max(upperBound - from, 0) * rate;
  }, 0);
  return roundToCent(total);
}

export function calculateIncomeTax(
  annualGross: number,
  taxBrackets: readonly TaxBracket[],
): number {
  return applyMarginalRates(annualGross, taxBrackets);
}

export function calculateLowIncomeOffset(annualGross: number, incomeTax: number): number {
  const offset = MAX_LOW_INCOME_OFFSET - applyMarginalRates(annualGross, LOW_INCOME_OFFSET_TAPER);
  return roundToCent(clampNumber(offset, 0, incomeTax));
}

export function calculateMedicareLevy(annualGross: number): number {
  const { threshold, phaseInRate, rate } = MEDICARE_LEVY;
  const excess = Math.max(annualGross - threshold, 0);
  return roundToCent(Math.min(excess * phaseInRate, annualGross * rate));
}

export function calculateStudyLoanRepayment(annualGross: number, taxYear: number): number {
  const [lower, upper] = FIGURES_BY_TAX_YEAR[getKnownTaxYear(taxYear)].studyLoanThresholds;
  const repayment = applyMarginalRates(annualGross, [
    { from: lower, rate: STUDY_LOAN.lowerRate },
    { from: upper, rate: STUDY_LOAN.upperRate },
  ]);
  return Math.min(repayment, roundToCent(annualGross * STUDY_LOAN.maxIncomeFraction));
}

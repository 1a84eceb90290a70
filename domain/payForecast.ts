/** The pay forecast. Amounts are whole cents, so that the months add up to the year exactly. */
import { countDaysBetween, listDates } from '@/domain/calendarDate';
import { isAbsenceDay, isOnDay } from '@/domain/dayCodes';
import {
  calculateIncomeTax,
  calculateLowIncomeOffset,
  calculateMedicareLevy,
  calculateStudyLoanRepayment,
  getTaxBrackets,
  getTaxYearRange,
} from '@/domain/tax';
import type { CalendarDate } from '@/types/calendar';
import type { DayEntry, PayProfile, Scenario } from '@/types/planner';
import { clampNumber } from '@/utils/clampNumber';

/** The worker's days in one tax year. dayCodes starts on 1 July. */
export interface TaxYearDays {
  dayCodes: string;
  /** Whether leave or a sick day on date replaces an on day. */
  replacesOnDay: (date: CalendarDate) => boolean;
  dayEntries: ReadonlyMap<CalendarDate, DayEntry>;
}

interface WorkMonth {
  startDate: CalendarDate;
  onDayCount: number;
  travelDayCount: number;
  paidLeaveDayCount: number;
  paidHours: number;
}

export interface PayAmounts {
  gross: number;
  tax: number;
  net: number;
  superannuation: number;
  savings: number;
}

export interface TaxParts {
  incomeTax: number;
  lowIncomeOffset: number;
  medicareLevy: number;
  studyLoanRepayment: number;
}

export type PayMonth = WorkMonth & PayAmounts;

export interface PayForecast {
  onDayCount: number;
  year: PayAmounts;
  taxParts: TaxParts;
  months: PayMonth[];
}

export type ScenarioChanges = Omit<Scenario, 'name'>;

const RATE_FIELDS = {
  dayRate: 'dayRate',
  hourly: 'hourlyRate',
  salary: 'annualSalary',
} as const;

export function getPayRate(profile: PayProfile): number {
  return profile[RATE_FIELDS[profile.basis]];
}

function toCents(dollars: number): number {
  return Math.round(dollars * 100);
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Splits totalCents by weights, or equally if all are 0. Rounding the running total loses no cent. */
function allocateCents(totalCents: number, weights: number[]): number[] {
  const totalWeight = sumValues(weights);
  const runningTotals = weights.map((_, index) => {
    const fraction =
      totalWeight === 0
        ? (index + 1) / weights.length
        : sumValues(weights.slice(0, index + 1)) / totalWeight;
    return Math.round(totalCents * fraction);
  });
  return runningTotals.map((runningTotal, index) => runningTotal - (runningTotals[index - 1] ?? 0));
}

export function countWorkByMonth(profile: PayProfile, days: TaxYearDays): WorkMonth[] {
  const { startDate, endDate } = getTaxYearRange(profile.taxYear);
  const months: WorkMonth[] = [];
  listDates(startDate, endDate).forEach((date, dayIndex) => {
    if (date.endsWith('-01')) {
      months.push({
        startDate: date,
        onDayCount: 0,
        travelDayCount: 0,
        paidLeaveDayCount: 0,
        paidHours: 0,
      });
    }
    const month = months[months.length - 1];
    const dayCode = days.dayCodes[dayIndex];
    const hours = days.dayEntries.get(date)?.hours;

    if (isOnDay(dayCode)) {
      month.onDayCount += 1;
      month.paidHours += hours ?? profile.usualShiftHours;
    } else if (dayCode === 'T') {
      month.travelDayCount += 1;
    } else if (profile.isLeavePaid && isAbsenceDay(dayCode) && days.replacesOnDay(date)) {
      month.paidLeaveDayCount += 1;
      // 0 hours on a day of absence means that none were worked, not that it is unpaid.
      month.paidHours += hours || profile.usualShiftHours;
    }
  });
  return months;
}

function calculateMonthlyGross(
  profile: PayProfile,
  workMonths: WorkMonth[],
  rate: number,
): number[] {
  if (profile.basis === 'salary')
    return allocateCents(
      toCents(rate),
      workMonths.map(() => 1),
    );
  return workMonths.map((month) => {
    const paidUnits =
      profile.basis === 'hourly' ? month.paidHours : month.onDayCount + month.paidLeaveDayCount;
    return toCents(paidUnits * rate + month.travelDayCount * (profile.travelRate ?? 0));
  });
}

function calculateTaxParts(profile: PayProfile, annualGross: number): TaxParts {
  const { taxYear, taxBrackets, includesLevyAndOffset, hasStudyLoan } = profile;
  const incomeTax = calculateIncomeTax(annualGross, taxBrackets ?? getTaxBrackets(taxYear));
  return {
    incomeTax: toCents(incomeTax),
    lowIncomeOffset: includesLevyAndOffset
      ? toCents(calculateLowIncomeOffset(annualGross, incomeTax))
      : 0,
    medicareLevy: includesLevyAndOffset ? toCents(calculateMedicareLevy(annualGross)) : 0,
    studyLoanRepayment: hasStudyLoan
      ? toCents(calculateStudyLoanRepayment(annualGross, taxYear))
      : 0,
  };
}

function buildForecast(
  profile: PayProfile,
  workMonths: WorkMonth[],
  monthlyGross: number[],
  onDayCount: number,
): PayForecast {
  const gross = sumValues(monthlyGross);
  const taxParts = calculateTaxParts(profile, gross / 100);
  const tax =
    taxParts.incomeTax -
    taxParts.lowIncomeOffset +
    taxParts.medicareLevy +
    taxParts.studyLoanRepayment;
  const net = gross - tax;
  const superannuation = Math.round(gross * profile.superRate);
  const savings = Math.round(Math.max(net, 0) * profile.savingsPct);

  const monthlyTax = allocateCents(tax, monthlyGross);
  const monthlySuperannuation = allocateCents(superannuation, monthlyGross);
  const monthlySavings = allocateCents(savings, monthlyGross);
  const months = workMonths.map((workMonth, monthIndex) => ({
    ...workMonth,
    gross: monthlyGross[monthIndex],
    tax: monthlyTax[monthIndex],
    net: monthlyGross[monthIndex] - monthlyTax[monthIndex],
    superannuation: monthlySuperannuation[monthIndex],
    savings: monthlySavings[monthIndex],
  }));
  return { onDayCount, year: { gross, tax, net, superannuation, savings }, taxParts, months };
}

export function countYearDays(
  workMonths: WorkMonth[],
  field: 'onDayCount' | 'travelDayCount' | 'paidLeaveDayCount',
): number {
  return sumValues(workMonths.map((month) => month[field]));
}

export function forecastPay(profile: PayProfile, workMonths: WorkMonth[]): PayForecast {
  const monthlyGross = calculateMonthlyGross(profile, workMonths, getPayRate(profile));
  return buildForecast(profile, workMonths, monthlyGross, countYearDays(workMonths, 'onDayCount'));
}

/** Returns the dollars that one more or one fewer on day is worth. */
function getOnDayValue(profile: PayProfile, rate: number, onDayCount: number): number {
  if (profile.basis === 'dayRate') return rate;
  if (profile.basis === 'hourly') return rate * profile.usualShiftHours;
  return onDayCount === 0 ? 0 : rate / onDayCount;
}

/** swingDayCount is the number of on days that each of changes.extraSwings adds. */
export function forecastScenario(
  profile: PayProfile,
  workMonths: WorkMonth[],
  changes: ScenarioChanges,
  swingDayCount: number,
): PayForecast {
  const rate = Math.max(getPayRate(profile) + changes.rateDelta, 0);
  const { startDate, endDate } = getTaxYearRange(profile.taxYear);
  const yearDayCount = countDaysBetween(startDate, endDate) + 1;
  const baseOnDayCount = countYearDays(workMonths, 'onDayCount');
  const unboundedOnDayCount =
    baseOnDayCount + changes.extraSwings * swingDayCount - changes.unpaidDays;
  const onDayCount = clampNumber(unboundedOnDayCount, 0, yearDayCount);

  const monthlyGross = calculateMonthlyGross(profile, workMonths, rate);
  const grossChange = toCents(
    (onDayCount - baseOnDayCount) * getOnDayValue(profile, rate, baseOnDayCount),
  );
  const gross = Math.max(sumValues(monthlyGross) + grossChange, 0);
  return buildForecast(profile, workMonths, allocateCents(gross, monthlyGross), onDayCount);
}

import fc from 'fast-check';

import {
  countWorkByMonth,
  forecastPay,
  forecastScenario,
  type ScenarioChanges,
  type TaxYearDays,
} from '@/domain/payForecast';
import { createDayEntry } from '@/test/support/patterns';
import { createPayProfile } from '@/test/support/payRecords';
import type { PayProfile } from '@/types/planner';

const HUNDRED_ON_DAYS = 'D'.repeat(100);

/** The days after dayCodes are off. */
function createForecast(
  profileFields: Partial<PayProfile>,
  dayCodes = HUNDRED_ON_DAYS,
  days: Partial<TaxYearDays> = {},
) {
  const profile = createPayProfile(profileFields);
  const workMonths = countWorkByMonth(profile, {
    dayCodes: dayCodes.padEnd(366, 'O'),
    dayEntries: new Map(),
    replacesOnDay: () => false,
    ...days,
  });
  return forecastPay(profile, workMonths);
}

function createScenarioForecast(
  changes: Partial<ScenarioChanges>,
  profileFields: Partial<PayProfile> = {},
  dayCodes?: string,
) {
  const { months } = createForecast(profileFields, dayCodes);
  const allChanges = { rateDelta: 0, extraSwings: 0, unpaidDays: 0, ...changes };
  return forecastScenario(createPayProfile(profileFields), months, allChanges, 14);
}

describe('forecastPay', () => {
  test('gross is on days at the day rate plus travel days at the travel rate', () => {
    expect(createForecast({ travelRate: 250 }, 'DDNTOLS-').year.gross).toBe(3_250_00);
  });

  test('without the levy and offset, tax is the bracket formula alone', () => {
    expect(createForecast({ includesLevyAndOffset: false }).year).toEqual({
      gross: 100_000_00,
      tax: 20_520_00,
      net: 79_480_00,
      superannuation: 12_000_00,
      savings: 7_948_00,
    });
  });

  test('tax subtracts the offset and adds the levy', () => {
    const { taxParts, year } = createForecast({ dayRate: 450 });

    expect(taxParts).toEqual({
      incomeTax: 4_020_00,
      lowIncomeOffset: 325_00,
      medicareLevy: 900_00,
      studyLoanRepayment: 0,
    });
    expect(year.tax).toBe(4_595_00);
  });

  test('a study loan adds its repayment to tax', () => {
    expect(createForecast({ hasStudyLoan: true }).year.tax).toBe(27_090_80);
  });

  test("edited brackets replace the year's own", () => {
    expect(createForecast({ taxBrackets: [{ from: 0, rate: 0.25 }] }).taxParts.incomeTax).toBe(
      25_000_00,
    );
  });

  test('tax is spread over the months in proportion to gross', () => {
    const { months } = createForecast({ includesLevyAndOffset: false });

    expect(months.slice(0, 5).map(({ tax }) => tax)).toEqual([
      6_361_20, 6_361_20, 6_156_00, 1_641_60, 0,
    ]);
  });

  test("hourly pay uses a day's own hours, or else the usual shift", () => {
    const dayEntries = new Map([['2026-07-02', createDayEntry({ hours: 8 })]]);

    expect(
      createForecast({ basis: 'hourly', hourlyRate: 50 }, 'DD', { dayEntries }).year.gross,
    ).toBe(1_000_00);
  });

  test('a salary is twelve equal months', () => {
    const { months } = createForecast({ basis: 'salary', annualSalary: 120_000 });

    expect(months.map(({ gross }) => gross)).toEqual(Array(12).fill(10_000_00));
  });

  test('paid leave covers only the leave and sick days that replace an on day', () => {
    const replacesOnDay = (date: string) => date <= '2026-07-02';

    expect(createForecast({ isLeavePaid: true }, 'LSLS', { replacesOnDay }).year.gross).toBe(
      2_000_00,
    );
  });

  test('a leap year pays 29 February', () => {
    expect(createForecast({ taxYear: 2028 }, 'D'.repeat(366)).months[7].gross).toBe(29_000_00);
  });
});

describe('forecastScenario', () => {
  test.each([
    [{ rateDelta: 100 }, 110_000_00],
    [{ extraSwings: 2 }, 128_000_00],
    [{ unpaidDays: 10 }, 90_000_00],
    [{ rateDelta: 100, extraSwings: 1, unpaidDays: 4 }, 121_000_00],
  ])('%o makes gross %i cents', (changes, expectedGross) => {
    expect(createScenarioForecast(changes).year.gross).toBe(expectedGross);
  });

  test.each([
    [{ extraSwings: 52 }, 365],
    [{ unpaidDays: 366 }, 0],
  ])('%o is limited to %i on days', (changes, expectedOnDayCount) => {
    expect(createScenarioForecast(changes).onDayCount).toBe(expectedOnDayCount);
  });

  test('extra days are spread in proportion to gross', () => {
    const { months } = createScenarioForecast({ extraSwings: 1 });

    expect(months.slice(0, 5).map(({ gross }) => gross)).toEqual([
      35_340_00, 35_340_00, 34_200_00, 9_120_00, 0,
    ]);
  });

  test("an unpaid day on a salary costs one on day's share", () => {
    expect(
      createScenarioForecast({ unpaidDays: 1 }, { basis: 'salary', annualSalary: 120_000 }).year
        .gross,
    ).toBe(118_800_00);
  });
});

test('the months add up to the year to the cent', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const createDollars = (max: number) => fc.nat(max * 100).map((cents) => cents / 100);
  const profiles = fc.record({
    basis: fc.constantFrom('dayRate', 'hourly', 'salary'),
    dayRate: createDollars(10_000),
    travelRate: createDollars(10_000),
    hourlyRate: createDollars(1000),
    annualSalary: createDollars(5_000_000),
    superRate: fraction,
    savingsPct: fraction,
    taxYear: fc.integer({ min: 2026, max: 2030 }),
    includesLevyAndOffset: fc.boolean(),
    hasStudyLoan: fc.boolean(),
    isLeavePaid: fc.boolean(),
  });
  const yearDayCodes = fc.string({
    unit: fc.constantFrom(...'DNOTLS-'),
    maxLength: 366,
    size: 'max',
  });
  const scenarios = fc.record({
    extraSwings: fc.integer({ min: -52, max: 52 }),
    unpaidDays: fc.nat(366),
  });

  const property = fc.property(profiles, yearDayCodes, scenarios, (profile, dayCodes, changes) => {
    for (const { months, year } of [
      createForecast(profile, dayCodes),
      createScenarioForecast(changes, profile, dayCodes),
    ]) {
      for (const key of ['gross', 'tax', 'net', 'superannuation', 'savings'] as const) {
        const monthlyCents = months.map((month) => month[key]);
        expect(monthlyCents.every(Number.isInteger)).toBe(true);
        expect(monthlyCents.reduce((sum, cents) => sum + cents)).toBe(year[key]);
      }
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 200 });
});

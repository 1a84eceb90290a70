import {
  calculateIncomeTax,
  calculateLowIncomeOffset,
  calculateMedicareLevy,
  calculateStudyLoanRepayment,
  getTaxBrackets,
  getTaxYear,
} from '@/domain/tax';

test.each([
  [2027, 0, 0],
  [2027, 18_200, 0],
  [2027, 45_000, 4020],
  [2027, 135_000, 31_020],
  [2027, 200_000, 55_870],
  [2026, 45_000, 4288],
  [2028, 45_000, 3752],
])('income tax in %i on $%i is $%i', (taxYear, annualGross, expectedTax) => {
  expect(calculateIncomeTax(annualGross, getTaxBrackets(taxYear))).toBe(expectedTax);
});

test("a year after the table uses the last year's brackets", () => {
  expect(calculateIncomeTax(45_000, getTaxBrackets(2031))).toBe(3752);
});

test('income tax accepts brackets in any order', () => {
  expect(
    calculateIncomeTax(300, [
      { from: 200, rate: 0.5 },
      { from: 100, rate: 0.1 },
    ]),
  ).toBe(60);
});

test.each([
  [2027, 69_528, 0],
  [2027, 86_380, 2527.8],
  [2027, 140_000, 10_776.46],
  [2027, 254_780, 25_478],
  [2026, 80_000, 1950],
])('the study loan repayment in %i on $%i is $%d', (taxYear, annualGross, expectedRepayment) => {
  expect(calculateStudyLoanRepayment(annualGross, taxYear)).toBe(expectedRepayment);
});

test.each([
  [28_011, 0],
  [30_000, 198.9],
  [100_000, 2000],
])('the Medicare levy on $%i is $%d', (annualGross, expectedLevy) => {
  expect(calculateMedicareLevy(annualGross)).toBe(expectedLevy);
});

test.each([
  [37_500, 700],
  [45_000, 325],
  [60_000, 100],
  [66_667, 0],
])('the low income offset on $%i is $%i', (annualGross, expectedOffset) => {
  expect(calculateLowIncomeOffset(annualGross, 5000)).toBe(expectedOffset);
});

test('the low income offset cannot exceed income tax', () => {
  expect(calculateLowIncomeOffset(20_000, 270)).toBe(270);
});

test.each([
  ['2027-06-30', 2027],
  ['2027-07-01', 2028],
])('%s is in tax year %i', (date, expectedTaxYear) => {
  expect(getTaxYear(date)).toBe(expectedTaxYear);
});

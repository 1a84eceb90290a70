import { calculateSwingTrend, calculateWellbeingScore } from '@/domain/wellbeing';

function calculateFatigueTrend(dayCodes: string, fatigueByDate: Record<string, number>) {
  const logs = new Map(
    Object.entries(fatigueByDate).map(([date, fatigue]) => [
      date,
      { sleepHours: 7, mood: 3, fatigue },
    ]),
  );
  return calculateSwingTrend(logs, 'fatigue', dayCodes, '2027-03-01');
}

test.each([
  [{ sleepHours: 7, mood: 4, fatigue: 3 }, 71],
  [{ sleepHours: 12, mood: 5, fatigue: 1 }, 100],
  [{ sleepHours: 0, mood: 1, fatigue: 5 }, 0],
])('%o scores %i', (log, expectedScore) => {
  expect(calculateWellbeingScore(log)).toBe(expectedScore);
});

test('the trend averages the same day of each swing', () => {
  expect(
    calculateFatigueTrend('ODDNODDN', { '2027-03-02': 1, '2027-03-04': 5, '2027-03-06': 2 }),
  ).toEqual({
    swingCount: 2,
    days: [
      { average: 1.5, isNight: false },
      { average: null, isNight: false },
      { average: 5, isNight: true },
    ],
  });
});

test('the trend uses only the last 3 swings', () => {
  const { days } = calculateFatigueTrend('ODODODOD', {
    '2027-03-02': 5,
    '2027-03-04': 1,
    '2027-03-06': 2,
    '2027-03-08': 3,
  });

  expect(days).toEqual([{ average: 2, isNight: false }]);
});

test('the trend ignores check-ins at home', () => {
  expect(calculateFatigueTrend('ODO', { '2027-03-03': 2 })).toEqual({ swingCount: 0, days: [] });
});

test('a sick day does not restart the swing', () => {
  const { days } = calculateFatigueTrend('ODSD', { '2027-03-04': 4 });

  expect(days.map(({ average }) => average)).toEqual([null, null, 4]);
});

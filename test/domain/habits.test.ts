import { calculateStreak, listTrackedHabits } from '@/domain/habits';

/** 1 March 2027 is a Monday. */
function calculateMarchStreak(targetPerWeek: number, doneDays: number[], today: string) {
  const doneDates = doneDays.map((day) => `2027-03-${String(day).padStart(2, '0')}`);
  return calculateStreak((date) => doneDates.includes(date), targetPerWeek, today);
}

test('a target of 3, done Monday, Wednesday and Friday, keeps its streak', () => {
  expect(calculateMarchStreak(3, [1, 3, 5, 8, 10, 12], '2027-03-14')).toEqual({
    length: 2,
    unit: 'week',
  });
});

test('the unfinished week does not break a streak', () => {
  expect(calculateMarchStreak(3, [1, 3, 5, 8], '2027-03-14').length).toBe(1);
});

test('a finished week under its target breaks a streak', () => {
  expect(calculateMarchStreak(3, [1, 3, 5, 8, 10], '2027-03-15').length).toBe(0);
});

test('a week ends on Sunday', () => {
  expect(calculateMarchStreak(3, [6, 7, 8], '2027-03-08').length).toBe(0);
});

test('a target of 7 counts days', () => {
  expect(calculateMarchStreak(7, [5, 7, 8, 9], '2027-03-09')).toEqual({ length: 3, unit: 'day' });
});

test('the unfinished day does not break a streak', () => {
  expect(calculateMarchStreak(7, [7, 8], '2027-03-09').length).toBe(2);
});

test('a missed day breaks a daily streak', () => {
  expect(calculateMarchStreak(7, [6, 7], '2027-03-09').length).toBe(0);
});

test("a habit's done dates leave out unticked days and other habits", () => {
  const habits = new Map([
    ['gym', { name: 'Gym', targetPerWeek: 3, createdAt: '2027-01-01T00:00:00Z' }],
  ]);
  const logs = new Map([
    ['gym:2027-03-01', { done: true }],
    ['gym:2027-03-02', { done: false }],
    ['swim:2027-03-03', { done: true }],
  ]);

  const [{ isDoneOn }] = listTrackedHabits(habits, logs);

  expect(['2027-03-01', '2027-03-02', '2027-03-03'].filter(isDoneOn)).toEqual(['2027-03-01']);
});

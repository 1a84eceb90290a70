import { getMorningTimeZone } from '@/test/e2e/support/timeZone';

test('Perth is chosen during its own morning', () => {
  expect(getMorningTimeZone(new Date('2027-01-11T06:00+08:00'))).toBe('Australia/Perth');
});

test("another time zone is chosen just before Perth's midnight", () => {
  expect(getMorningTimeZone(new Date('2027-01-11T23:55+08:00'))).toBe('America/Edmonton');
});

test.each(['2027-01-11', '2027-07-11'])('every hour of %s has a morning time zone', (date) => {
  const times = Array.from(
    { length: 24 },
    (_, hour) => new Date(Date.parse(date) + hour * 3_600_000),
  );

  expect(() => times.map(getMorningTimeZone)).not.toThrow();
});

import { findSharedBreaks, parseShareToken } from '@/domain/homeTogether';

const TOKEN = '0123456789abcdef0123456789abcdef';

test.each([
  `https://flyday.example/share/${TOKEN}`,
  `See when I'm home: https://flyday.example/share/${TOKEN}?source=sms `,
  `webcal://api.flyday.example/share/${TOKEN}/calendar.ics`,
])('finds the token in %s', (text) => {
  expect(parseShareToken(text)).toBe(TOKEN);
});

test.each(['', 'Sam', 'https://flyday.example/share/0123'])('finds no token in "%s"', (text) => {
  expect(parseShareToken(text)).toBeNull();
});

test('lists the runs on which both people are off or on leave', () => {
  const sharedBreaks = findSharedBreaks(
    { startDate: '2027-03-02', dayCodes: 'DOLOTOO' },
    { startDate: '2027-03-01', dayCodes: 'OOOONOO' },
  );

  expect(sharedBreaks).toEqual([
    { startDate: '2027-03-03', endDate: '2027-03-04', dayCount: 2 },
    { startDate: '2027-03-07', endDate: '2027-03-07', dayCount: 1 },
  ]);
});

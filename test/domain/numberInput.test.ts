import { parseNumberInput } from '@/domain/numberInput';

test.each([
  ['$1,050.50', 1050.5],
  ['12%', 12],
  [' 1 200 ', 1200],
  ['+$100', 100],
  ['−50', -50],
  ['.5', 0.5],
  ['7.', 7],
])('"%s" reads as %d', (text, expectedNumber) => {
  expect(parseNumberInput(text)).toBe(expectedNumber);
});

test.each(['', '$', '.', 'abc', '12,5', '1.2.3', '1e3', 'Infinity', '0x10'])(
  '"%s" is not a number',
  (text) => {
    expect(parseNumberInput(text)).toBeNull();
  },
);

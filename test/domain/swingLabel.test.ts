import { DEFAULT_PATTERN_DEFINITION } from '@/domain/pattern';
import { compileSwings, parseSwingLabel } from '@/domain/swingLabel';

test.each([
  ['2/1', 14, 7, 'days'],
  ['2:2', 14, 14, 'days'],
  ['2 & 1', 14, 7, 'days'],
  ['8 / 6', 8, 6, 'days'],
  ['14 on 7 off', 14, 7, 'days'],
  ['10-4', 10, 4, 'days'],
  ['7/7 Nights', 7, 7, 'nights'],
])('parseSwingLabel reads %s as %i on and %i off', (label, onDays, offDays, shiftMode) => {
  expect(parseSwingLabel(label)?.blocks).toEqual([{ onDays, offDays, shiftMode }]);
});

test.each(['3/3', '2-Jan', '2027-01-02', '8/0', '61/7', '8.5/6', 'casual'])(
  'parseSwingLabel does not guess at %s',
  (label) => {
    expect(parseSwingLabel(label)).toBeUndefined();
  },
);

test('compileSwings compiles known labels and leaves out the others', () => {
  expect(compileSwings(['5/2-4/3', 'casual'], new Map())).toEqual([
    { label: '5/2-4/3', anchorDate: null, cycleDayCodes: 'DDDDDOODDDDOOO' },
  ]);
});

test('compileSwings anchors a chosen weekly pattern to a date', () => {
  const choices = new Map([['5/2', { ...DEFAULT_PATTERN_DEFINITION, kind: 'weekly' as const }]]);

  expect(compileSwings(['5/2'], choices)).toEqual([
    { label: '5/2', anchorDate: '2000-01-01', cycleDayCodes: 'OODDDDD' },
  ]);
});

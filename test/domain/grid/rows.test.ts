import { splitRun } from '@/domain/grid/days';
import { listPresetTargets } from '@/domain/grid/presetTargets';
import { EMPTY_ROW_FILTER, filterRows, groupWarningsByMemberId } from '@/domain/grid/rows';
import { createRow, createWarning } from '@/test/support/gridFactories';

const rows = [
  createRow('Alex', 'D', { role: 'Supervisor' }),
  createRow('Bree', 'D', { publishedDayCodes: 'O'.repeat(90) }),
  createRow('Gus', '-'.repeat(90), { crewName: 'B crew' }),
];

test.each([
  [{ searchText: ' FIT' }, ['Bree', 'Gus']],
  [{ crewName: 'A crew', role: 'Fitter' }, ['Bree']],
  [{ needsWarning: true }, ['Gus']],
  [{ needsChange: true }, ['Bree']],
])('the filter %j shows %j', (filter, expectedNames) => {
  const warningsByMemberId = groupWarningsByMemberId([createWarning()]);

  const matches = filterRows(rows, { ...EMPTY_ROW_FILTER, ...filter }, warningsByMemberId);

  expect(matches.map(({ name }) => name)).toEqual(expectedNames);
});

test('preset targets start with the selection, then the crews without a roster', () => {
  expect(listPresetTargets(rows, [rows[0]]).map(({ label }) => label)).toEqual([
    'Alex',
    'B crew (1)',
    'People with no roster (1)',
    'A crew (2)',
    'Everyone (3)',
  ]);
});

test('a run longer than the viewport splits into even parts', () => {
  expect(splitRun({ dayCode: 'D', startIndex: 3, length: 14 }, 8)).toEqual([
    { dayCode: 'D', startIndex: 3, length: 7 },
    { dayCode: 'D', startIndex: 10, length: 7 },
  ]);
});

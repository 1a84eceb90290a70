import {
  COMMON_PRESETS,
  compileCycleDayCodes,
  createPattern,
  DEFAULT_PATTERN_DEFINITION,
  EXTRA_PRESETS,
  getFirstEffectiveFromDate,
  getPatternDayCode,
  type PatternDefinition,
} from '@/domain/pattern';

const MONDAY = '2027-03-01';
const TWO_ONE_CYCLE = 'DDDDDDDDDDDDDDOOOOOOO';

function compileDefinition(fields: Partial<PatternDefinition>, anchorDate = MONDAY) {
  return compileCycleDayCodes({ ...DEFAULT_PATTERN_DEFINITION, ...fields }, anchorDate);
}

describe('compileCycleDayCodes', () => {
  test.each([
    ['2/1', TWO_ONE_CYCLE],
    ['2/2', 'DDDDDDDDDDDDDDOOOOOOOOOOOOOO'],
    ['8/6', 'DDDDDDDDOOOOOO'],
    ['7/7', 'DDDDDDDOOOOOOO'],
    ['9/5', 'DDDDDDDDDOOOOO'],
    ['3/1', 'DDDDDDDDDDDDDDDDDDDDDOOOOOOO'],
    ['4/1', 'DDDDDDDDDDDDDDDDDDDDDDDDDDDDOOOOOOO'],
    ['5/2-4/3', 'DDDDDOODDDDOOO'],
    ['8/6-7/7', 'DDDDDDDDOOOOOONNNNNNNOOOOOOO'],
  ])('compiles the %s preset', (name, expectedDayCodes) => {
    const { blocks } = [...COMMON_PRESETS, ...EXTRA_PRESETS].find(
      (preset) => preset.name === name,
    )!;

    expect(compileDefinition({ blocks })).toBe(expectedDayCodes);
  });

  test('rounds the day shifts up in days then nights', () => {
    expect(
      compileDefinition({ blocks: [{ onDays: 5, offDays: 1, shiftMode: 'daysThenNights' }] }),
    ).toBe('DDDNNO');
  });

  test.each([
    [3, true, false, 'DDTOO'],
    [3, false, true, 'DDOOT'],
    [3, true, true, 'DDTOT'],
    [1, true, true, 'DDT'],
  ])(
    'takes travel out of %i off days (first: %s, last: %s)',
    (offDays, travelOnFirstOffDay, travelOnLastOffDay, expectedDayCodes) => {
      const dayCodes = compileDefinition({
        blocks: [{ onDays: 2, offDays, shiftMode: 'days' }],
        travelOnFirstOffDay,
        travelOnLastOffDay,
      });

      expect(dayCodes).toBe(expectedDayCodes);
    },
  );

  test('starts a weekly cycle on the weekday of its anchor', () => {
    const thursday = '2027-03-04';

    expect(compileDefinition({ kind: 'weekly', weekdays: [1, 5] }, thursday)).toBe('ODOODOO');
  });
});

describe('createPattern', () => {
  test('counts the on and off days of a weekly pattern from its weekdays', () => {
    const pattern = createPattern(
      { ...DEFAULT_PATTERN_DEFINITION, kind: 'weekly', weekdays: [1, 2, 3] },
      MONDAY,
      MONDAY,
    );

    expect(pattern).toMatchObject({ onDays: 3, offDays: 4 });
  });
});

describe('getPatternDayCode', () => {
  test.each([
    ['2027-02-21', 'D'],
    ['2027-02-22', 'O'],
    ['2027-02-28', 'O'],
    ['2027-02-08', 'D'],
  ])('expands 14/7 back from 1 March 2027 to %s', (date, expectedDayCode) => {
    expect(getPatternDayCode({ anchorDate: MONDAY, cycleDayCodes: TWO_ONE_CYCLE }, date)).toBe(
      expectedDayCode,
    );
  });

  test('has 12 October off for 14/7 from 28 September 2026', () => {
    expect(
      getPatternDayCode({ anchorDate: '2026-09-28', cycleDayCodes: TWO_ONE_CYCLE }, '2026-10-12'),
    ).toBe('O');
  });
});

describe('getFirstEffectiveFromDate', () => {
  test.each([
    ['the last 1 July in the first half of a year', '2027-03-01', '2027-06-30', '2026-07-01'],
    ['the last 1 January in the second half', '2027-03-01', '2027-07-01', '2027-01-01'],
    ['an anchor that is earlier than both', '2025-05-05', '2027-03-09', '2025-05-05'],
  ])('returns %s', (_description, anchorDate, today, expectedDate) => {
    expect(getFirstEffectiveFromDate(anchorDate, today)).toBe(expectedDate);
  });
});

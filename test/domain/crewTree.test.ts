import { buildCrewTree, listSuggestions } from '@/domain/crewTree';
import { matchesMemberSearch } from '@/domain/memberSearch';
import { createMember } from '@/test/support/siteFactories';
import type { Member } from '@/types/sites';

function listTreeLines(members: Member[], collapsedCrewNames: string[] = []) {
  return buildCrewTree(members, collapsedCrewNames).map((row) =>
    row.kind === 'crew'
      ? `${row.crewName} (${row.memberCount})`
      : '-'.repeat(row.depth) + row.member.name,
  );
}

test('buildCrewTree nests members under their parent', () => {
  const members = [
    createMember('Bree', { parentId: 'cody' }),
    createMember('Cody', { parentId: 'zoe' }),
    createMember('Zoe'),
  ];

  expect(listTreeLines(members)).toEqual(['A crew (3)', 'Zoe', '-Cody', '--Bree']);
});

test('buildCrewTree keeps a member in their crew when their parent is in another', () => {
  const members = [
    createMember('Alex'),
    createMember('Bree', { parentId: 'alex', crewName: 'B crew' }),
  ];

  expect(listTreeLines(members)).toEqual(['A crew (1)', 'Alex', 'B crew (1)', 'Bree']);
});

test('buildCrewTree sorts numbered crews by number', () => {
  const members = [
    createMember('Alex', { crewName: 'Crew 10' }),
    createMember('Bree', { crewName: 'Crew 2' }),
  ];

  expect(listTreeLines(members)).toEqual(['Crew 2 (1)', 'Bree', 'Crew 10 (1)', 'Alex']);
});

test('buildCrewTree omits the members of a collapsed crew', () => {
  expect(listTreeLines([createMember('Alex')], ['A crew'])).toEqual(['A crew (1)']);
});

test.each([
  [' WALSH', true],
  ['fit', true],
  ['a crew', true],
  ['0412 345', true],
  ['+61 412', true],
  ['0499', false],
  ['-', false],
])('matchesMemberSearch for %j is %s', (searchText, expected) => {
  expect(matchesMemberSearch(createMember('Bree Walsh'), searchText)).toBe(expected);
});

test('listSuggestions returns each matching name once', () => {
  expect(listSuggestions(['Operator', 'Fitter', 'Fitter'], 'fi')).toEqual(['Fitter']);
});

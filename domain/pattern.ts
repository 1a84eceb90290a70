import { countDaysBetween, DAYS_PER_WEEK, getWeekdayIndex } from '@/domain/calendarDate';
import { getYear } from '@/domain/calendarMonth';
import type { CalendarDate, DayCode } from '@/types/calendar';
import type { Pattern, PatternBlock } from '@/types/planner';

export const MAX_BLOCK_DAYS = 60;
export const MAX_BLOCK_COUNT = 8;

/** What a user chooses, without dates. A weekly pattern takes its shifts from its first block. */
export interface PatternDefinition extends Pick<
  Pattern,
  'kind' | 'blocks' | 'travelOnFirstOffDay' | 'travelOnLastOffDay'
> {
  /** ISO weekdays in ascending order: Monday is 1. */
  weekdays: number[];
}

export type PatternCycle = Pick<Pattern, 'anchorDate' | 'cycleDayCodes'>;

export interface PatternPreset {
  name: string;
  blocks: PatternBlock[];
}

function createBlock(
  onDays: number,
  offDays: number,
  shiftMode: PatternBlock['shiftMode'] = 'days',
): PatternBlock {
  return { onDays, offDays, shiftMode };
}

export const COMMON_PRESETS: PatternPreset[] = [
  { name: '2/1', blocks: [createBlock(14, 7)] },
  { name: '2/2', blocks: [createBlock(14, 14)] },
  { name: '8/6', blocks: [createBlock(8, 6)] },
];

export const EXTRA_PRESETS: PatternPreset[] = [
  { name: '7/7', blocks: [createBlock(7, 7)] },
  { name: '9/5', blocks: [createBlock(9, 5)] },
  { name: '3/1', blocks: [createBlock(21, 7)] },
  { name: '4/1', blocks: [createBlock(28, 7)] },
  { name: '5/2-4/3', blocks: [createBlock(5, 2), createBlock(4, 3)] },
  { name: '8/6-7/7', blocks: [createBlock(8, 6), createBlock(7, 7, 'nights')] },
];

export const DEFAULT_PATTERN_DEFINITION: PatternDefinition = {
  kind: 'swing',
  blocks: COMMON_PRESETS[0].blocks,
  weekdays: [1, 2, 3, 4, 5],
  travelOnFirstOffDay: false,
  travelOnLastOffDay: false,
};

function getDayCountsKey(blocks: PatternBlock[]): string {
  return blocks.map(({ onDays, offDays }) => `${onDays}/${offDays}`).join();
}

/** Returns the preset with the on and off days of definition, whatever its shifts. */
export function findPreset({ kind, blocks }: PatternDefinition): PatternPreset | undefined {
  if (kind === 'weekly') return undefined;
  return [...COMMON_PRESETS, ...EXTRA_PRESETS].find(
    (preset) => getDayCountsKey(preset.blocks) === getDayCountsKey(blocks),
  );
}

/** Returns the shifts that every block has, or null if they differ. */
export function getCommonShiftMode(blocks: PatternBlock[]): PatternBlock['shiftMode'] | null {
  const [{ shiftMode }] = blocks;
  return blocks.every((block) => block.shiftMode === shiftMode) ? shiftMode : null;
}

function compileShifts(onDays: number, shiftMode: PatternBlock['shiftMode']): string {
  const dayShiftCount = { days: onDays, nights: 0, daysThenNights: Math.ceil(onDays / 2) }[
    shiftMode
  ];
  return 'D'.repeat(dayShiftCount).padEnd(onDays, 'N');
}

function compileBlock(block: PatternBlock, definition: PatternDefinition): string {
  const offDayCodes = Array<DayCode>(block.offDays).fill('O');
  if (definition.travelOnFirstOffDay) offDayCodes[0] = 'T';
  if (definition.travelOnLastOffDay) offDayCodes[block.offDays - 1] = 'T';
  return compileShifts(block.onDays, block.shiftMode) + offDayCodes.join('');
}

function compileWeek({ weekdays, blocks }: PatternDefinition, anchorDate: CalendarDate): string {
  const shiftCodes = Array.from(compileShifts(weekdays.length, blocks[0].shiftMode));
  const dayCodesFromMonday = Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) =>
    weekdays.includes(weekdayIndex + 1) ? shiftCodes.shift() : 'O',
  ).join('');
  const anchorIndex = getWeekdayIndex(anchorDate);
  return dayCodesFromMonday.slice(anchorIndex) + dayCodesFromMonday.slice(0, anchorIndex);
}

/** Returns one code for each day of the cycle that starts on anchorDate. */
export function compileCycleDayCodes(
  definition: PatternDefinition,
  anchorDate: CalendarDate,
): string {
  if (definition.kind === 'weekly') return compileWeek(definition, anchorDate);
  return definition.blocks.map((block) => compileBlock(block, definition)).join('');
}

export function createPattern(
  definition: PatternDefinition,
  anchorDate: CalendarDate,
  effectiveFromDate: CalendarDate,
): Pattern {
  const { kind, weekdays, blocks } = definition;
  const isWeekly = kind === 'weekly';
  return {
    ...definition,
    onDays: isWeekly ? weekdays.length : blocks[0].onDays,
    offDays: isWeekly ? DAYS_PER_WEEK - weekdays.length : blocks[0].offDays,
    weekdays: isWeekly ? weekdays : null,
    anchorDate,
    effectiveFromDate,
    cycleDayCodes: compileCycleDayCodes(definition, anchorDate),
  };
}

export function getPatternDefinition(pattern: Pattern): PatternDefinition {
  const { kind, blocks, travelOnFirstOffDay, travelOnLastOffDay } = pattern;
  const weekdays = pattern.weekdays ?? DEFAULT_PATTERN_DEFINITION.weekdays;
  return { kind, blocks, weekdays, travelOnFirstOffDay, travelOnLastOffDay };
}

export function getPatternDayCode(
  { anchorDate, cycleDayCodes }: PatternCycle,
  date: CalendarDate,
): DayCode {
  // Before anchorDate the remainder is negative, and at() counts it from the end of the cycle.
  return cycleDayCodes.at(countDaysBetween(anchorDate, date) % cycleDayCodes.length) as DayCode;
}

/** Returns the start of a first pattern that fills both the calendar year and the tax year. */
export function getFirstEffectiveFromDate(
  anchorDate: CalendarDate,
  today: CalendarDate,
): CalendarDate {
  const year = getYear(today);
  const yearStartDate = today < `${year}-07-01` ? `${year - 1}-07-01` : `${year}-01-01`;
  return anchorDate < yearStartDate ? anchorDate : yearStartDate;
}

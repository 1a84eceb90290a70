import { MIN_DATE } from '@/constants/limits';
import {
  COMMON_PRESETS,
  compileCycleDayCodes,
  DEFAULT_PATTERN_DEFINITION,
  EXTRA_PRESETS,
  MAX_BLOCK_DAYS,
  type PatternDefinition,
} from '@/domain/pattern';
import type { ImportSwing } from '@/types/imports';
import type { PatternBlock } from '@/types/planner';

// A label such as 3/3 or 4/2 can mean weeks or days, so the user must choose.
const MIN_UNAMBIGUOUS_ON_DAYS = 5;
const NIGHTS_PATTERN = /\bnights?\b/i;
const SEPARATOR_PATTERN = /[\s/:,&x()–-]+|on|off|and/gi;

/** The patterns that the user chose, by the text of a spreadsheet's swing cell. */
export type SwingChoices = ReadonlyMap<string, PatternDefinition>;

function listTokens(label: string): string[] {
  return label.split(SEPARATOR_PATTERN).filter(Boolean);
}

function findBlocks(tokens: string[]): PatternBlock[] | undefined {
  const preset = [...COMMON_PRESETS, ...EXTRA_PRESETS].find(
    ({ name }) => listTokens(name).join() === tokens.join(),
  );
  if (preset) return preset.blocks;

  const dayCounts = tokens.map(Number);
  const [onDays, offDays] = dayCounts;
  const isOneBlock =
    dayCounts.length === 2 &&
    onDays >= MIN_UNAMBIGUOUS_ON_DAYS &&
    dayCounts.every((count) => Number.isInteger(count) && count >= 1 && count <= MAX_BLOCK_DAYS);
  return isOneBlock ? [{ onDays, offDays, shiftMode: 'days' }] : undefined;
}

/** Reads a label such as "2/1", "8:6 nights" or "14 on 7 off". */
export function parseSwingLabel(label: string): PatternDefinition | undefined {
  const blocks = findBlocks(listTokens(label.replace(NIGHTS_PATTERN, '')));
  if (!blocks) return undefined;
  const isNights = NIGHTS_PATTERN.test(label);
  return {
    ...DEFAULT_PATTERN_DEFINITION,
    blocks: isNights ? blocks.map((block) => ({ ...block, shiftMode: 'nights' })) : blocks,
  };
}

export function getSwingPattern(
  label: string,
  choices: SwingChoices,
): PatternDefinition | undefined {
  return choices.get(label) ?? parseSwingLabel(label);
}

/** Leaves out a label that has no pattern, which the server reports as an error of its rows. */
export function compileSwings(labels: string[], choices: SwingChoices): ImportSwing[] {
  return labels.flatMap((label) => {
    const pattern = getSwingPattern(label, choices);
    if (!pattern) return [];
    // A weekly pattern follows the weekday and not each member's first day, so any date anchors it.
    const anchorDate = pattern.kind === 'weekly' ? MIN_DATE : null;
    return { label, anchorDate, cycleDayCodes: compileCycleDayCodes(pattern, MIN_DATE) };
  });
}

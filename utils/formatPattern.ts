import { WEEKDAY_NAMES } from '@/constants/weekdays';
import { findPreset, getCommonShiftMode, type PatternDefinition } from '@/domain/pattern';
import type { PatternBlock } from '@/types/planner';

export const SHIFT_MODE_LABELS: Record<PatternBlock['shiftMode'], string> = {
  days: 'Days',
  nights: 'Nights',
  daysThenNights: 'Days then nights',
};

/** Returns "14 on, 7 off", or "8 days, 6 off, 7 nights, 7 off" if the blocks' shifts differ. */
export function formatBlocks(blocks: PatternBlock[], separator = ', '): string {
  const hasCommonShiftMode = getCommonShiftMode(blocks) !== null;
  return blocks
    .map(({ onDays, offDays, shiftMode }) => {
      const onLabel = hasCommonShiftMode ? 'on' : SHIFT_MODE_LABELS[shiftMode].toLowerCase();
      return `${onDays} ${onLabel}, ${offDays} off`;
    })
    .join(separator);
}

/** Returns "2/1", "Custom" or "Weekly". */
export function formatPatternName(definition: PatternDefinition): string {
  if (definition.kind === 'weekly') return 'Weekly';
  return findPreset(definition)?.name ?? 'Custom';
}

/** Returns "14 on, 7 off · Nights" or "Mon, Tue, Wed · Days". */
export function formatPatternDetails({ kind, blocks, weekdays }: PatternDefinition): string {
  const daysText =
    kind === 'weekly'
      ? weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1].slice(0, 3)).join(', ')
      : formatBlocks(blocks);
  const shiftMode = getCommonShiftMode(blocks);
  return shiftMode ? `${daysText} · ${SHIFT_MODE_LABELS[shiftMode]}` : daysText;
}

import type { AbsenceSeries } from '@/constants/absences';
import type { AbsenceCounts } from '@/types/absences';

export function calculatePercent(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : (100 * count) / totalCount;
}

export function countShifts(counts: AbsenceCounts, series: AbsenceSeries[]): number {
  return series.reduce((sum, { key }) => sum + counts[key], 0);
}

/** Returns the percentage of the group's shifts that fall in any of series. */
export function calculateRate(counts: AbsenceCounts, series: AbsenceSeries[]): number {
  return calculatePercent(countShifts(counts, series), counts.shiftCount);
}

/** Sorts the highest rate first. */
export function sortByRate(groups: AbsenceCounts[], series: AbsenceSeries[]): AbsenceCounts[] {
  return [...groups].sort(
    (first, second) => calculateRate(second, series) - calculateRate(first, series),
  );
}

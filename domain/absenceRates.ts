import type { AbsenceSeries } from '@/constants/absences';
import type { AbsenceCounts } from '@/types/absences';

export function calculatePercent(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : (100 * count) / totalCount;
}

/** No reply is left out, because the member may still have worked the shift. */
export function countMissedShifts({ noCount, noShowCount, sickCount }: AbsenceCounts): number {
  return noCount + noShowCount + sickCount;
}

/** Returns the percentage of the group's shifts that fall in any of series. */
export function calculateRate(counts: AbsenceCounts, series: AbsenceSeries[]): number {
  const matchingCount = series.reduce((sum, { key }) => sum + counts[key], 0);
  return calculatePercent(matchingCount, counts.shiftCount);
}

/** Sorts the highest rate first. */
export function sortByRate(groups: AbsenceCounts[], series: AbsenceSeries[]): AbsenceCounts[] {
  return [...groups].sort(
    (first, second) => calculateRate(second, series) - calculateRate(first, series),
  );
}

const countFormat = new Intl.NumberFormat('en-AU');

export function formatNumber(count: number): string {
  return countFormat.format(count);
}

/** Returns "1 day" or "2,000 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatPeopleCount(count: number): string {
  return formatCount(count, 'person', 'people');
}

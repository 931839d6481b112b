interface SkipGroup {
  count: number;
  examples: string[];
}

export interface ImportSummary {
  rowCount: number;
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** By reason. */
  skips: Map<string, SkipGroup>;
  /** The cities of the file's venues, largest first. */
  cities: { name: string; venueCount: number }[];
}

const maxExampleCount = 50;
const maxCityCount = 10;
const maxDetailLength = 60;

export function createSummary(): ImportSummary {
  return { rowCount: 0, addedCount: 0, updatedCount: 0, unchangedCount: 0, skips: new Map(), cities: [] };
}

export function recordSkip(
  { skips }: ImportSummary,
  location: string,
  { message, detail }: { message: string; detail?: string },
): void {
  const group = skips.get(message) ?? { count: 0, examples: [] };
  skips.set(message, group);
  if (++group.count > maxExampleCount) return;
  group.examples.push(detail ? `${location} (${detail.slice(0, maxDetailLength)})` : location);
}

function formatList(items: string[], totalCount: number): string {
  return items.join(', ') + (totalCount > items.length ? ` and ${totalCount - items.length} more` : '');
}

export function formatSummary({
  rowCount,
  addedCount,
  updatedCount,
  unchangedCount,
  skips,
  cities,
}: ImportSummary): string {
  const skippedCount = rowCount - addedCount - updatedCount - unchangedCount;
  const largestCities = cities.slice(0, maxCityCount).map(({ name, venueCount }) => `${name} ${venueCount}`);
  return [
    `${rowCount} ${rowCount === 1 ? 'row' : 'rows'}: ${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged, ${skippedCount} skipped.`,
    ...(cities.length > 0 ? [`Cities: ${formatList(largestCities, cities.length)}`] : []),
    ...[...skips].map(
      ([reason, { count, examples }]) => `Skipped ${count}, ${reason}: ${formatList(examples, count)}`,
    ),
  ].join('\n');
}

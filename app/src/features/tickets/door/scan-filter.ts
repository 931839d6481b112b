const absenceMs = 3000;

/**
 * A camera reports a code many times while it stays in view. The returned predicate accepts a code only
 * when it is first seen, or seen again after 3 seconds out of view.
 */
export function createScanFilter(): (content: string, nowMs: number) => boolean {
  const lastSeenMs = new Map<string, number>();
  return (content, nowMs) => {
    const isNewScan = nowMs - (lastSeenMs.get(content) ?? -Infinity) >= absenceMs;
    lastSeenMs.set(content, nowMs);
    return isNewScan;
  };
}

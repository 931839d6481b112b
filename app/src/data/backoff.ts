/** Doubles from half a second up to `mostMs`, with jitter so that phones do not all return at once. */
export function backoffMs(failures: number, mostMs: number): number {
  return Math.min(mostMs, 500 * 2 ** failures) * (0.5 + Math.random() / 2);
}

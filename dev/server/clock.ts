import { Duration, type DurationLikeObject } from 'luxon';
import type { Clock } from '../../server/src/ports/clock.ts';

export interface MovableClock extends Clock {
  advance(by: DurationLikeObject): void;
  /** Jumps to a time and runs on from there. */
  set(time: Date | string): void;
  /** Jumps to a time and stays there, until `set`. */
  freeze(time: Date | string): void;
}

export function createMovableClock(): MovableClock {
  let offsetMs = 0;
  let realTime = Date.now;

  function jump(time: Date | string, source: () => number): void {
    realTime = source;
    offsetMs = new Date(time).getTime() - realTime();
  }

  return {
    now: () => new Date(realTime() + offsetMs),
    advance(by) {
      offsetMs += Duration.fromObject(by).toMillis();
    },
    set: (time) => jump(time, Date.now),
    freeze: (time) => jump(time, () => 0),
  };
}

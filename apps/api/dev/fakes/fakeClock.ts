import type { Clock } from '../../src/adapters/clock';

export interface FakeClock extends Clock {
  /** Freezes the clock at `time`. Until the first call, it follows the system clock. */
  setTime(time: Date | string): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let frozenTimeMs: number | undefined;
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date((frozenTimeMs ?? Date.now()) + offsetMs),
    setTime(time) {
      frozenTimeMs = new Date(time).getTime();
      offsetMs = 0;
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

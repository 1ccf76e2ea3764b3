export interface Clock {
  /** Milliseconds since 1970 by the phone's date, which its user can change. */
  now(): number;
  /** Milliseconds on a counter that never goes back, but may pause while the phone sleeps. */
  ticks(): number;
}

declare const performance: { now(): number };

export const systemClock: Clock = { now: () => Date.now(), ticks: () => performance.now() };

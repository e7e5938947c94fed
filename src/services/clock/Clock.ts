export interface Clock {
  /** Wall-clock time since the Unix epoch. The player can change it. */
  getNowMs: () => number;
  /** Time since an arbitrary origin. A change of the wall clock does not move it. */
  getMonotonicMs: () => number;
}

export function createDeviceClock(): Clock {
  return { getNowMs: () => Date.now(), getMonotonicMs: () => performance.now() };
}

export interface Clock {
  /** Wall-clock time since the Unix epoch. The player can change it. */
  getNowMs: () => number;
}

export function createDeviceClock(): Clock {
  return { getNowMs: () => Date.now() };
}

export interface Clock {
  now: () => number;
  /** Minutes east of UTC at that instant. */
  utcOffsetMin: (at: number) => number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  utcOffsetMin: (at) => 0 - new Date(at).getTimezoneOffset(),
};

/** Requires fake timers. */
export function advanceMinutes(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
}

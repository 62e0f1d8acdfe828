/** The one source of time. Tests and the demo move it by changing `offset`, in milliseconds. */
export function createClock() {
  const clock = { offset: 0, now: () => new Date(Date.now() + clock.offset) };
  return clock;
}

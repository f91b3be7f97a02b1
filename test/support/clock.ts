const TIMERS = ['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [
  `set${kind}`,
  `clear${kind}`,
]);
const FRAMES = ['requestAnimationFrame', 'cancelAnimationFrame'];

/** Sets the date, at local noon, and leaves every timer real. */
export function setToday(day: string) {
  jest.useFakeTimers({
    now: new Date(`${day}T12:00:00`),
    doNotFake: [
      ...TIMERS,
      ...FRAMES,
      'nextTick',
      'queueMicrotask',
      'performance',
      'hrtime',
    ] as never,
  });
}

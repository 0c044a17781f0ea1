import { systemClock } from '@src/platform/systemClock';

// The timers are replaced after the import, as a browser test's clock replaces them.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T21:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('a jump of the wall clock leaves monotonic time alone', () => {
  const startMs = systemClock.monotonicMs();
  jest.setSystemTime(new Date('2027-01-07T22:00:00Z'));
  jest.advanceTimersByTime(500);

  expect(systemClock.now().toISOString()).toBe('2027-01-07T22:00:00.500Z');
  expect(systemClock.monotonicMs() - startMs).toBe(500);
});

test('a timer fires after its delay, unless it was cancelled', () => {
  const fired: string[] = [];
  systemClock.setTimer(() => fired.push('kept'), 1000);
  systemClock.setTimer(() => fired.push('cancelled'), 1000)();

  jest.advanceTimersByTime(999);
  expect(fired).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(fired).toEqual(['kept']);
});

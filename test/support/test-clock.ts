/** A Thursday. */
export const TEST_START_TIME = '2027-01-14T20:00:00.000Z';

/** A clock that moves only when the test moves it. */
export function createTestClock(startTime = TEST_START_TIME) {
  let currentTime = new Date(startTime);
  return {
    getCurrentTime: () => currentTime,
    setTime(instant) {
      currentTime = new Date(instant);
    },
    advanceTime(durationMs) {
      currentTime = new Date(currentTime.getTime() + durationMs);
    },
  };
}

/** A clock that runs `offsetMs` ahead of the system clock. */
export function createOffsetClock(offsetMs) {
  return { getCurrentTime: () => new Date(Date.now() + offsetMs) };
}

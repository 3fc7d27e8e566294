/** A running clock that can be set to another time. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),

    /** Null returns to the real time. */
    setCurrentTime(instant) {
      offsetMs = instant === null ? 0 : new Date(instant) - Date.now();
    },
  };
}

const MAX_ROUND_TRIP_MS = 2000;
const MAX_ATTEMPT_COUNT = 3;

/**
 * Returns the milliseconds to add to `deviceClock` to obtain the server's time. The error is at
 * most half of the round trip, so a slow one, such as a cold start, is measured again.
 */
export const measureClockOffset = async (deviceClock, fetchServerTime, attemptCount = 1) => {
    const sentMs = deviceClock.now();
    const { serverTimeMs } = await fetchServerTime();
    const receivedMs = deviceClock.now();

    if (receivedMs - sentMs > MAX_ROUND_TRIP_MS && attemptCount < MAX_ATTEMPT_COUNT) {
        return measureClockOffset(deviceClock, fetchServerTime, attemptCount + 1);
    }
    return Math.round(serverTimeMs - (sentMs + receivedMs) / 2);
};

import {
    addDays,
    combineDateAndTime,
    getCurrentInstant,
    MINUTE_MS,
    systemClock,
} from '@madang/domain/dates';
import { TUESDAY } from '@madang/domain/test/builders';

import { measureClockOffset } from '../../src/queue/measureClockOffset';
import { createMarkServer, startQueueDevice } from '../support/queueDevice';

const loseResponse = (deliver) => {
    deliver();
    throw new Error('response lost');
};

let server;

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(combineDateAndTime(TUESDAY, '15:00')) });
    server = createMarkServer();
});

afterEach(() => jest.useRealTimers());

test('sends marks that were queued offline in one call', async () => {
    const device = await startQueueDevice(server, { isOnline: false });
    await device.markStudent('ara', 'present');
    await device.markStudent('bom', 'late');

    await device.setOnline(true);

    expect(server.batches).toHaveLength(1);
    expect(server.getStates()).toEqual({ ara: 'present', bom: 'late' });
});

test('sends queued marks after the app was killed', async () => {
    const device = await startQueueDevice(server, { isOnline: false });
    await device.markStudent('ara', 'present');

    await device.restart();

    expect(server.getStates()).toEqual({ ara: 'present' });
});

test('finishes a replay in the middle of which the app was killed', async () => {
    const withholdResponse = (deliver) => new Promise(() => deliver());
    const device = await startQueueDevice(server, { transport: withholdResponse });
    await device.markStudent('ara', 'present');
    await device.markStudent('bom', 'late');

    const restartedDevice = await device.restart();

    expect(server.getStates()).toEqual({ ara: 'present', bom: 'late' });
    expect(restartedDevice.getState().entries).toEqual([]);
});

test('does not overwrite a newer mark when it resends after a lost response', async () => {
    const device = await startQueueDevice(server, {
        transport: jest.fn((deliver) => deliver()).mockImplementationOnce(loseResponse),
    });
    const otherDevice = await startQueueDevice(server, { authUserId: 'operator' });
    await device.markStudent('ara', 'present');
    await jest.advanceTimersByTimeAsync(100);
    await otherDevice.markStudent('ara', 'absent');

    await jest.runAllTimersAsync();

    expect(server.getStates()).toEqual({ ara: 'absent' });
    expect(device.getState().entries).toEqual([]);
});

test.each([
    ['first', [0, 1]],
    ['last', [1, 0]],
])(
    'keeps the newer of two devices’ marks when the older arrives %s',
    async (_position, arrivalOrder) => {
        const devices = [
            await startQueueDevice(server, { isOnline: false }),
            await startQueueDevice(server, { isOnline: false, authUserId: 'operator' }),
        ];
        await devices[0].markStudent('ara', 'present');
        await jest.advanceTimersByTimeAsync(1000);
        await devices[1].markStudent('ara', 'late');

        for (const index of arrivalOrder) {
            await devices[index].setOnline(true);
        }

        expect(server.getStates()).toEqual({ ara: 'late' });
    },
);

test('replaces the mark on screen from a phone whose clock is slow', async () => {
    const device = await startQueueDevice(server);
    const slowDevice = await startQueueDevice(server, {
        authUserId: 'operator',
        clock: { now: () => Date.now() - 5 * MINUTE_MS },
    });
    await device.markStudent('ara', 'present');

    await slowDevice.markStudent('ara', 'late', { markedAt: getCurrentInstant(systemClock) });

    expect(server.getStates()).toEqual({ ara: 'late' });
});

test('does not lock a row with a mark from a phone whose clock is fast', async () => {
    const fastDevice = await startQueueDevice(server, {
        clock: { now: () => Date.now() + 5 * MINUTE_MS },
    });
    const device = await startQueueDevice(server, { authUserId: 'operator' });
    await fastDevice.markStudent('ara', 'present');
    await jest.advanceTimersByTimeAsync(1000);

    await device.markStudent('ara', 'late');

    expect(server.getStates()).toEqual({ ara: 'late' });
});

test.each([-5 * MINUTE_MS, 5 * MINUTE_MS])(
    'measures the offset of a clock that is wrong by %d ms',
    async (skewMs) => {
        const offsetMs = await measureClockOffset({ now: () => Date.now() + skewMs }, async () => ({
            serverTimeMs: Date.now(),
        }));

        expect(offsetMs).toBe(-skewMs);
    },
);

test('keeps a refusal from the middle of the queue, and sends the marks around it', async () => {
    const device = await startQueueDevice(server, { isOnline: false });
    await device.markStudent('ara', 'present');
    await device.markStudent('bom', 'present', { date: addDays(TUESDAY, -14) });
    await device.markStudent('chan', 'present');

    await device.setOnline(true);

    expect(server.getStates()).toEqual({ ara: 'present', chan: 'present' });
    expect(device.getState().entries).toMatchObject([
        { payload: { studentId: 'bom' }, failure: { errorCode: 'attendanceLocked' } },
    ]);
});

test('doubles the retry delay up to 30 seconds', async () => {
    const attemptSeconds = [];
    const startMs = Date.now();
    const failRequest = () => {
        attemptSeconds.push((Date.now() - startMs) / 1000);
        throw new Error('timeout');
    };
    const device = await startQueueDevice(server, { transport: failRequest });

    await device.markStudent('ara', 'present');
    await jest.advanceTimersByTimeAsync(100_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('reports a failed storage write, and still sends the mark', async () => {
    const device = await startQueueDevice(server, { isOnline: false });
    device.storage.failure = new Error('disk full');

    await device.markStudent('ara', 'present');
    expect(device.getState().hasStorageFailure).toBe(true);
    await device.setOnline(true);

    expect(server.getStates()).toEqual({ ara: 'present' });
});

test('does not overwrite stored marks after a failed storage read', async () => {
    const device = await startQueueDevice(server, { isOnline: false });
    await device.markStudent('ara', 'present');
    device.storage.failure = new Error('database locked');
    const restartedDevice = await device.restart({ isOnline: false });
    device.storage.failure = null;

    await restartedDevice.markStudent('bom', 'late');
    await restartedDevice.restart();

    expect(server.getStates()).toEqual({ ara: 'present', bom: 'late' });
});

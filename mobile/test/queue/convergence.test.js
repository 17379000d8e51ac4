import { ATTENDANCE_STATES } from '@madang/domain/attendance/states';
import { combineDateAndTime } from '@madang/domain/dates';
import { TUESDAY } from '@madang/domain/test/builders';
import fc from 'fast-check';

import { createMarkServer, startQueueDevice } from '../support/queueDevice';

const stepArbitrary = fc.record({
    action: fc.constantFrom(
        'mark',
        'mark',
        'mark',
        'disconnect',
        'reconnect',
        'restart',
        'redeliver',
    ),
    deviceIndex: fc.constantFrom(0, 1),
    studentId: fc.constantFrom('ara', 'bom', 'chan'),
    state: fc.constantFrom(...ATTENDANCE_STATES),
    batchNumber: fc.nat(),
    elapsedMs: fc.integer({ min: 1, max: 5000 }),
});

/** Returns the server's final states, the newest mark of each row, and the entries left queued. */
const executeSteps = async (steps, faults) => {
    jest.useFakeTimers({ now: Date.parse(combineDateAndTime(TUESDAY, '15:00')) });
    const server = createMarkServer();
    const remainingFaults = [...faults];
    const transport = (deliver) => {
        const fault = remainingFaults.shift();
        const results = fault === 'requestLost' ? null : deliver();
        return fault ? Promise.reject(new Error(fault)) : results;
    };
    const devices = [
        await startQueueDevice(server, { transport }),
        await startQueueDevice(server, { transport, authUserId: 'operator' }),
    ];
    const newestStates = {};

    const actions = {
        mark: ({ deviceIndex, studentId, state }) => {
            newestStates[studentId] = state;
            return devices[deviceIndex].markStudent(studentId, state);
        },
        disconnect: ({ deviceIndex }) => devices[deviceIndex].setOnline(false),
        reconnect: ({ deviceIndex }) => devices[deviceIndex].setOnline(true),
        restart: async ({ deviceIndex }) => {
            devices[deviceIndex] = await devices[deviceIndex].restart({
                transport,
                isOnline: false,
            });
        },
        redeliver: ({ batchNumber }) => {
            const batch = server.batches[batchNumber % server.batches.length];
            return batch && server.receiveBatch(batch.authUserId, batch.entries);
        },
    };
    for (const step of steps) {
        await jest.advanceTimersByTimeAsync(step.elapsedMs);
        await actions[step.action](step);
    }

    for (const device of devices) {
        await device.setOnline(true);
    }
    await jest.runAllTimersAsync();
    return {
        finalStates: server.getStates(),
        newestStates,
        queuedEntries: devices.flatMap((device) => device.getState().entries),
    };
};

afterEach(() => jest.useRealTimers());

test('two devices end with each row at its newest mark and both queues empty', async () => {
    const property = fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }),
        fc.array(fc.constantFrom(null, 'requestLost', 'responseLost')),
        async (steps, faults) => {
            const { finalStates, newestStates, queuedEntries } = await executeSteps(steps, faults);

            expect(finalStates).toEqual(newestStates);
            expect(queuedEntries).toEqual([]);
        },
    );

    await fc.assert(property, { seed: 20_270_309, numRuns: 150 });
});

import { resolveMark } from '@madang/domain/attendance/resolveMark';
import { getCurrentInstant, systemClock } from '@madang/domain/dates';
import { buildAttendanceRow, buildClassSession, buildStudent } from '@madang/domain/test/builders';
import mapValues from 'lodash/mapValues';
import { createStore } from 'zustand';

import { createQueueStore } from '../../src/queue/createQueueStore';
import { buildAttendanceEntry } from '../../src/queue/entries';
import { startReplay } from '../../src/queue/startReplay';
import { createFakeStorage } from './fakeServices';

const CLASS_SESSION = buildClassSession({ id: 'piano' });

const getStudent = (studentId) => buildStudent({ id: studentId, classIds: [CLASS_SESSION.id] });

/** An in-memory attendance server that decides each mark with the server's own rule. */
export const createMarkServer = () => {
    const rowsByStudentId = {};
    const batches = [];

    const receiveBatch = (authUserId, entries) => {
        batches.push({ authUserId, entries });
        return entries.map(({ payload: mark }) => {
            const { result, updatedRow } = resolveMark({
                mark,
                member: { authUserId, role: 'instructor' },
                serverInstant: getCurrentInstant(systemClock),
                storedRow: rowsByStudentId[mark.studentId],
                classSession: CLASS_SESSION,
                student: getStudent(mark.studentId),
            });
            if (updatedRow) {
                rowsByStudentId[mark.studentId] = updatedRow;
            }
            return result;
        });
    };
    return { batches, receiveBatch, getStates: () => mapValues(rowsByStudentId, 'state') };
};

/**
 * Starts one phone's queue against `server`, under Jest's fake timers. `transport(deliver)` stands
 * for the network: it can call `deliver`, and return, lose or withhold the response.
 */
export const startQueueDevice = async (server, options = {}) => {
    const {
        authUserId = 'instructor',
        storage = createFakeStorage(),
        isOnline = true,
        clock = systemClock,
        transport = (deliver) => deliver(),
    } = options;
    const statusStore = createStore(() => ({ isOnline }));
    const queue = createQueueStore({ storage, clock, authUserId });
    const stopReplay = startReplay({
        queue,
        statusStore,
        sendBatch: async (entries) => transport(() => server.receiveBatch(authUserId, entries)),
    });
    const flushPromises = () => jest.advanceTimersByTimeAsync(0);
    await flushPromises();

    return {
        storage,
        stopReplay,
        getState: queue.store.getState,
        markStudent: (studentId, state, rowFields) => {
            const row = buildAttendanceRow({
                classSession: CLASS_SESSION,
                student: getStudent(studentId),
                ...rowFields,
            });
            queue.addEntries([buildAttendanceEntry(queue, row, state)]);
            return flushPromises();
        },
        setOnline: (value) => {
            statusStore.setState({ isOnline: value });
            return flushPromises();
        },
        restart: (restartOptions) => {
            stopReplay();
            return startQueueDevice(server, { authUserId, storage, ...restartOptions });
        },
    };
};

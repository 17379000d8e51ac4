/** Each function returns a queue entry for one tap. */
import { generateId } from '@madang/domain/ids';
import { createRideEvent } from '@madang/domain/shuttle/rideEvent';

export const buildAttendanceEntry = (queue, row, state) => {
    const { academyId, classId, date, studentId, studentName, kind } = row;
    const tappedAt = queue.getTapInstant(row.markedAt);
    const payload = {
        classId,
        date,
        studentId,
        state,
        markedAt: tappedAt,
        ...(kind !== 'regular' && { kind }),
    };
    return { type: 'attendance', academyId, tappedAt, studentName, payload };
};

export const buildRideEntry = (queue, rideEvent, { state, by }) => {
    const { id: rideEventId, academyId, runId, studentName } = rideEvent;
    const tappedAt = queue.getTapInstant(rideEvent.at);
    return {
        type: 'ride',
        academyId,
        tappedAt,
        studentName,
        payload: { rideEventId, runId, state, by, at: tappedAt },
    };
};

/** The payload is the ride event that the server will create. */
export const buildRiderEntry = (queue, { run, student, stop }) => {
    const tappedAt = queue.getTapInstant(run.startedAt);
    const payload = createRideEvent({ id: generateId(), run, student, stop, at: tappedAt });
    return {
        type: 'rider',
        academyId: run.academyId,
        tappedAt,
        studentName: student.name,
        payload,
    };
};

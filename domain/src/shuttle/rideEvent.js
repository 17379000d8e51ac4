/**
 * Returns the waiting ride event of `student` on `run`. It copies the route's names, which
 * guardians cannot read. `stop` is undefined for a rider who has no stop on the route.
 */
export const createRideEvent = ({ id, run, student, stop, at }) => ({
    id,
    academyId: run.academyId,
    runId: run.id,
    date: run.date,
    direction: run.direction,
    routeName: run.routeName,
    studentId: student.id,
    studentName: student.name,
    stopLabel: stop?.label ?? null,
    stopOrder: stop?.order ?? null,
    state: 'waiting',
    previousState: null,
    at,
    by: run.attendantId,
    boardedAt: null,
    droppedOffAt: null,
    createdAt: at,
});

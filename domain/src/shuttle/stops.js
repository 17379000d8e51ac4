import keyBy from 'lodash/keyBy.js';

/** The stop on the way home is the pickup stop, unless `toHomeStopId` names another. */
export const getStopId = (student, direction) =>
    direction === 'toHome'
        ? (student.toHomeStopId ?? student.shuttleStopId)
        : student.shuttleStopId;

export const findStudentStop = (route, student, direction) =>
    route.stops.find(({ id }) => id === getStopId(student, direction));

/** Returns the stops of all `routes`, each with its `routeName`. */
export const listStops = (routes) =>
    routes.flatMap((route) => route.stops.map((stop) => ({ ...stop, routeName: route.name })));

/** Returns the `students` who use one of `stopIds` in either direction. */
export const listStudentsAtStops = (students, stopIds) =>
    students.filter(
        ({ shuttleStopId, toHomeStopId }) =>
            stopIds.includes(shuttleStopId) || stopIds.includes(toHomeStopId),
    );

/** Returns `students` with the pickup stops of `stopAssignments`, each `{ studentId, stopId }`. */
export const applyStopAssignments = (students, stopAssignments) => {
    const assignmentsById = keyBy(stopAssignments, 'studentId');
    return students.map((student) => {
        const assignment = assignmentsById[student.id];
        return assignment ? { ...student, shuttleStopId: assignment.stopId } : student;
    });
};

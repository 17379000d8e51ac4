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

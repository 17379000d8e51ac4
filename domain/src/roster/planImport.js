import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';

import { countEnrolledStudents } from '../students/enrollments.js';
import {
    createClassLookup,
    createStopLookup,
    resolveClasses,
    resolveStop,
    toMatchKey,
} from './labels.js';

const getStudentKey = ({ name = '', birthDate }) => `${birthDate} ${toMatchKey(name)}`;

/** A guardian's name or phone can change, so either one confirms the student. */
const matchesGuardian = ({ contacts }, { parentName = '', parentPhone }) =>
    contacts.length === 0 ||
    contacts.some(
        ({ name, phone }) => phone === parentPhone || toMatchKey(name) === toMatchKey(parentName),
    );

export const toContact = ({ parentName, parentPhone }) => ({
    name: parentName,
    phone: parentPhone,
    guardianId: null,
});

/** Returns a Map from each class to its counters, which `planImport` advances row by row. */
const countSeats = ({ students, classSessions, today }) => {
    const enrolledCounts = countEnrolledStudents(students, today);
    return new Map(
        classSessions.map((classSession) => [
            classSession,
            { classSession, enrolledCount: enrolledCounts[classSession.id] ?? 0, excessCount: 0 },
        ]),
    );
};

/** Takes one of each of `seats`, or none if a class is full. Returns the error, if any. */
const reserveSeats = (seats) => {
    const fullSeats = seats.filter((seat) => seat.enrolledCount >= seat.classSession.capacity);
    if (fullSeats.length > 0) {
        fullSeats.forEach((seat) => (seat.excessCount += 1));
        return { field: 'classes', reason: 'classFull', value: fullSeats[0].classSession.title };
    }
    seats.forEach((seat) => (seat.enrolledCount += 1));
    return null;
};

/**
 * Decides what importing `entries`, each `{ row, errors }`, does to the academy. The preview and
 * the server both call it. Each returned entry gains a `status`: `new`, with its `classIds` and
 * `stopId`; `present`; or `invalid`, with its `errors`. Seats go to the earlier rows, and
 * `overflows` lists the classes that lack `excessCount` seats.
 */
export const planImport = (entries, { students, classSessions, shuttleRoutes, today }) => {
    const studentsByKey = groupBy(students, getStudentKey);
    const seatsByClass = countSeats({ students, classSessions, today });
    const findClasses = createClassLookup(classSessions);
    const findStops = createStopLookup(shuttleRoutes);

    const planEntry = ({ row, errors: cellErrors }) => {
        const key = getStudentKey(row);
        const candidates = studentsByKey[key] ?? [];
        const match = candidates.find((student) => matchesGuardian(student, row));
        if (match) {
            return { status: 'present', errors: [], isWithdrawn: match.status === 'withdrawn' };
        }

        const classes = resolveClasses(row.classes ?? '', findClasses);
        const stop = resolveStop(row.stop ?? '', findStops);
        const errors = compact([...cellErrors, classes.error, stop.error]);
        if (candidates.length > 0) {
            errors.push({ field: 'name', reason: 'ambiguousStudent', value: row.name });
        }
        if (errors.length > 0) {
            return { status: 'invalid', errors };
        }
        const seatError = reserveSeats(classes.classSessions.map((item) => seatsByClass.get(item)));
        if (seatError) {
            return { status: 'invalid', errors: [seatError] };
        }

        studentsByKey[key] = [{ contacts: [toContact(row)] }];
        return { status: 'new', classIds: map(classes.classSessions, 'id'), stopId: stop.stopId };
    };

    const plannedEntries = entries.map((entry) => ({ ...entry, ...planEntry(entry) }));
    const overflows = [...seatsByClass.values()].filter(({ excessCount }) => excessCount > 0);
    return { entries: plannedEntries, overflows };
};

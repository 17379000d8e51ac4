/** Builders of the `options` of `SelectField`, `ChipField` and `FilterMenu`. */
import { joinDetails } from '@madang/domain/formatters';
import { listStops } from '@madang/domain/shuttle/stops';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { NameBadge } from '../components';
import SeatPill from './schedule/SeatPill';

export const toTextOption = (text) => ({ value: text, label: text });

/** The birth date and the guardian tell apart two children of one name. */
export const listStudentOptions = (students, { formatDate }) =>
    sortBy(students, 'name').map(({ id, name, birthDate, contacts }) => ({
        value: id,
        label: name,
        description: joinDetails(formatDate(birthDate), contacts[0]?.name),
        leading: <NameBadge name={name} />,
    }));

/** Shows the seats of each class that carries its `enrolledCount`. */
export const listClassOptions = (classSessions, { formatWeeklyTime }) =>
    classSessions.map((classSession) => ({
        value: classSession.id,
        label: classSession.title,
        description: joinDetails(formatWeeklyTime(classSession), classSession.instructorName),
        summary: joinDetails(classSession.title, formatWeeklyTime(omit(classSession, 'end'))),
        badge: 'enrolledCount' in classSession && <SeatPill classSession={classSession} />,
    }));

/** `emptyLabel` names the option of no stop. */
export const listStopOptions = (routes, emptyLabel) => [
    { value: null, label: emptyLabel },
    ...listStops(sortBy(routes, 'name')).map(({ id, label, routeName }) => ({
        value: id,
        label,
        description: routeName,
        summary: joinDetails(routeName, label),
    })),
];

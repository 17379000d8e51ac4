import { sortByWeeklyOrder } from '@madang/domain/classes/timetable';
import { formatPhone } from '@madang/domain/formatters';
import {
    createClassLookup,
    createStopLookup,
    formatClasses,
    formatStop,
} from '@madang/domain/roster/labels';
import { ROSTER_FIELDS } from '@madang/domain/roster/schemas';
import { listStops } from '@madang/domain/shuttle/stops';
import { listStudentClasses } from '@madang/domain/students/enrollments';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';

import { buildSheet, defineColumns } from './workbook.js';

const formatContact = ({ name, phone }) => `${name} ${formatPhone(phone)}`;

export const buildTemplateSheets = ({ t }) => {
    const columns = ROSTER_FIELDS.map((field) => ({ header: t(`rosterFields.${field}`) }));
    return [buildSheet(t('workbooks.register.sheets.active'), columns, [])];
};

/** The first sheet starts with the template's columns, so it can be imported. */
export const buildRegisterSheets = (
    { students, classSessions, shuttleRoutes, tuitionPlans },
    { t, language, today },
) => {
    const plansById = keyBy(tuitionPlans, 'id');
    const stopsById = keyBy(listStops(shuttleRoutes), 'id');
    const findClasses = createClassLookup(classSessions);
    const findStops = createStopLookup(shuttleRoutes);
    const getStopLabel = (stopId) => stopsById[stopId] && formatStop(stopsById[stopId], findStops);
    const listClasses = (student) =>
        sortByWeeklyOrder(listStudentClasses(student, classSessions, today));

    const columns = defineColumns(t, 'rosterFields', {
        name: ({ name }) => name,
        birthDate: ({ birthDate }) => birthDate,
        parentName: ({ contacts: [contact] }) => contact?.name,
        parentPhone: ({ contacts: [contact] }) => contact && formatPhone(contact.phone),
        classes: (student) => formatClasses(listClasses(student), findClasses, language),
        monthlyFeeKrw: ({ id }) => plansById[id]?.monthlyFeeKrw,
        billingDay: ({ id }) => plansById[id]?.billingDay,
        stop: ({ shuttleStopId }) => getStopLabel(shuttleStopId),
        toHomeStop: ({ toHomeStopId }) => getStopLabel(toHomeStopId),
        discountKrw: ({ id }) => plansById[id]?.discountKrw,
        gender: ({ gender }) => t(`genders.${gender}`),
        otherGuardians: ({ contacts }) => contacts.slice(1).map(formatContact).join(', '),
        careNote: ({ careNote }) => careNote,
    });

    return ['active', 'withdrawn'].map((status) =>
        buildSheet(
            t(`workbooks.register.sheets.${status}`),
            columns,
            sortBy(students, 'name').filter((student) => student.status === status),
        ),
    );
};

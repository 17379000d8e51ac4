import { addDays } from '@madang/domain/dates';
import { deleteDoc, doc, updateDoc, writeBatch } from 'firebase/firestore';

import { buildOverlapFilters, describeAcademyQuery } from './queries';
import { describeStudentQuery } from './students';

export const queryAbsenceReportsFrom = (academyId, date) =>
    describeAcademyQuery('absenceReports', academyId, {
        filters: [['endDate', '>=', date]],
        cacheName: 'absenceReports',
    });

export const queryAbsenceReports = (academyId, range) =>
    describeAcademyQuery('absenceReports', academyId, { filters: buildOverlapFilters(range) });

export const queryStudentAbsenceReportsFrom = (student, date) =>
    describeStudentQuery('absenceReports', student, {
        filters: [['endDate', '>=', date]],
        cacheName: 'absenceReports',
    });

export const queryStudentAbsenceReports = (student, range) =>
    describeStudentQuery('absenceReports', student, { filters: buildOverlapFilters(range) });

export const createAbsenceReports = ({ db }, reports) => {
    const batch = writeBatch(db);
    reports.forEach((report) => batch.set(doc(db, 'absenceReports', report.id), report));
    return batch.commit();
};

/** Withdraws `report` from `today` on. Its past days stay excused. */
export const withdrawAbsenceReport = ({ db }, { report, today }) => {
    const reference = doc(db, 'absenceReports', report.id);
    return report.startDate < today
        ? updateDoc(reference, { endDate: addDays(today, -1) })
        : deleteDoc(reference);
};

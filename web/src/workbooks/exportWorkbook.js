import { toMonth } from '@madang/domain/dates';

import { buildAttendanceSheets } from './attendance.js';
import { buildLedgerSheets } from './ledger.js';
import { buildRegisterSheets } from './register.js';
import { buildShuttleLogSheets } from './shuttleLog.js';
import { writeWorkbook } from './workbook.js';

const getDateFilters = ({ startDate, endDate }) => [
    ['date', '>=', startDate],
    ['date', '<=', endDate],
];

/** `getFilters(period)` names the collections that `buildSheets` receives, with their filters. */
const WORKBOOKS = {
    register: {
        buildSheets: buildRegisterSheets,
        getFilters: () => ({
            students: [],
            classSessions: [],
            shuttleRoutes: [],
            tuitionPlans: [],
        }),
    },
    attendance: {
        buildSheets: buildAttendanceSheets,
        getFilters: (period) => ({
            students: [],
            classSessions: [],
            attendance: getDateFilters(period),
            absenceReports: [['endDate', '>=', period.startDate]],
            classCancellations: [['endDate', '>=', period.startDate]],
        }),
    },
    ledger: {
        buildSheets: buildLedgerSheets,
        getFilters: (period) => ({
            invoices: period ? [['billingMonth', '==', toMonth(period.startDate)]] : [],
        }),
    },
    shuttle: {
        buildSheets: buildShuttleLogSheets,
        getFilters: (period) => ({
            shuttleRuns: getDateFilters(period),
            rideEvents: getDateFilters(period),
        }),
    },
};

/**
 * Resolves with the workbook `kind`, a key of `WORKBOOKS`, as a Blob. `period` is
 * `{ startDate, endDate }`: a month, or a quarter for `shuttle`. Without one, `ledger` has all months.
 */
export const exportWorkbook = async ({ api, i18n, academyId, kind, period, today }) => {
    const { getFilters, buildSheets } = WORKBOOKS[kind];
    const collections = await Promise.all(
        Object.entries(getFilters(period)).map(async ([name, filters]) => [
            name,
            await api.readDocuments(name, [['academyId', '==', academyId], ...filters]),
        ]),
    );
    const options = { t: i18n.t, language: i18n.language, period, today };
    return writeWorkbook(buildSheets(Object.fromEntries(collections), options));
};

import { getToday, systemClock } from '@madang/domain/dates';

import { listMissingFields } from './columns.js';
import { readFileSheets } from './readSheets.js';
import { RosterFileError } from './RosterFileError.js';
import { extractTables, parseTable } from './tables.js';

const readTable = (table, today) => {
    const missingFields = listMissingFields(table.mapping);
    if (missingFields.length > 0) {
        const rowNumber = table.header.rowNumber || null;
        return {
            rows: [],
            errors: missingFields.map((field) => ({ rowNumber, field, reason: 'missingColumn' })),
        };
    }

    const entries = parseTable(table, today);
    return {
        rows: entries.filter(({ errors }) => errors.length === 0).map(({ row }) => row),
        errors: entries.flatMap(({ rowNumber, errors }) =>
            errors.map(({ field, reason }) => ({ rowNumber, field, reason })),
        ),
    };
};

/**
 * Reads a roster with its detected column mapping, and returns the valid `rows` and the `errors`,
 * each `{ rowNumber, field, reason }`. A fault of the whole file has a null `field`.
 */
export const readRosterFile = async (bytes, fileName, clock = systemClock) => {
    try {
        const [table] = extractTables(await readFileSheets(bytes, fileName));
        return readTable(table, getToday(clock));
    } catch (error) {
        if (!(error instanceof RosterFileError)) {
            throw error;
        }
        const { errorCode, rowNumber = null } = error.details;
        return { rows: [], errors: [{ rowNumber, field: null, reason: errorCode }] };
    }
};

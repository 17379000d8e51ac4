import { toMatchKey } from '@madang/domain/roster/labels';
import { MAX_ROSTER_ROW_COUNT } from '@madang/domain/roster/schemas';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';

import { createRowParser } from './cells.js';
import { detectMapping, listMissingFields } from './columns.js';
import { RosterFileError } from './RosterFileError.js';

const HEADER_SEARCH_ROW_COUNT = 20;
const MIN_HEADER_FIELD_COUNT = 2;
const TOTAL_LABEL_PATTERN = /^(합계|총계|소계|계|총원?|total)(\d+명?)?$/;
const NO_HEADER = { rowNumber: 0, cells: [] };

const countMappedFields = ({ cells }) =>
    Object.values(detectMapping(cells)).filter((columnIndex) => columnIndex !== null).length;

const findHeader = (records) => {
    const candidates = records
        .slice(0, HEADER_SEARCH_ROW_COUNT)
        .filter((record) => countMappedFields(record) >= MIN_HEADER_FIELD_COUNT);
    return maxBy(candidates, countMappedFields) ?? NO_HEADER;
};

const isTotalRow = (cells) => TOTAL_LABEL_PATTERN.test(toMatchKey(cells.find(Boolean)));

const extractTable = (sheet) => {
    const records = sheet.cells.flatMap((cells, index) =>
        cells.some(Boolean) ? [{ rowNumber: index + 1, cells }] : [],
    );
    const header = findHeader(records);
    return {
        name: sheet.name,
        header,
        mapping: detectMapping(header.cells),
        records: records.filter(
            ({ rowNumber, cells }) =>
                rowNumber > header.rowNumber && !isEqual(cells, header.cells) && !isTotalRow(cells),
        ),
    };
};

/**
 * Returns `{ name, header, mapping, records }` for each of `sheets` that has data, the likeliest
 * roster first. `header` and each record are `{ rowNumber, cells }`.
 */
export const extractTables = (sheets) => {
    const tables = sortBy(
        sheets.map(extractTable).filter(({ records }) => records.length > 0),
        ({ mapping }) => listMissingFields(mapping).length,
    );
    const isWithinLimit = ({ records }) => records.length <= MAX_ROSTER_ROW_COUNT;
    if (tables.length === 0) {
        throw new RosterFileError('noRows');
    }
    if (!isWithinLimit(tables[0])) {
        throw new RosterFileError('tooManyRows', { limit: MAX_ROSTER_ROW_COUNT });
    }
    return tables.filter(isWithinLimit);
};

/** Returns `{ rowNumber, row, errors }` for each record with text in a mapped column. */
export const parseTable = ({ records, mapping }, today) => {
    const parseRow = createRowParser(today);
    return records.flatMap(({ rowNumber, cells }) => {
        const texts = mapValues(mapping, (columnIndex) => cells[columnIndex] ?? '');
        return Object.values(texts).some(Boolean) ? [{ rowNumber, ...parseRow(texts) }] : [];
    });
};

import { LIGHT_PALETTE } from '@madang/domain/palettes';
import writeExcelFile from 'write-excel-file/universal-single-thread';

const DEFAULT_COLUMN_WIDTH = 16;
const HEADER_STYLE = { fontWeight: 'bold', backgroundColor: LIGHT_PALETTE.primaryContainer };

/** The text format `@` keeps a leading zero or `=` as text, even after the cell is edited. */
const toCell = (value) =>
    typeof value === 'number'
        ? { type: Number, format: '#,##0', value }
        : { type: String, format: '@', value: value ?? '' };

/** Returns a sheet with a row for each of `items`. A column is `{ header, getValue, width }`. */
export const buildSheet = (name, columns, items) => ({
    sheet: name,
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    orientation: 'landscape',
    columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
    data: [
        columns.map(({ header }) => ({ ...toCell(header), ...HEADER_STYLE })),
        ...items.map((item) => columns.map(({ getValue }) => toCell(getValue(item)))),
    ],
});

/** Returns a column for each `getValue` in `getters`, headed by the message `<prefix>.<key>`. */
export const defineColumns = (t, prefix, getters) =>
    Object.entries(getters).map(([key, getValue]) => ({ header: t(`${prefix}.${key}`), getValue }));

/** Resolves with the .xlsx file of `sheets` as a Blob. */
export const writeWorkbook = (sheets) => writeExcelFile(sheets).toBlob();

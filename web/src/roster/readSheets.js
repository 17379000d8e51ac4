/** A sheet is `{ name, cells }`: rows of trimmed text, at the indexes that the spreadsheet shows. */
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';

import { RosterFileError } from './RosterFileError.js';

export const MAX_FILE_MEGABYTES = 5;

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const TEXT_ENCODINGS = ['utf-8', 'utf-16', 'euc-kr'];

export const assertFileSize = (byteCount) => {
    if (byteCount > MAX_FILE_BYTES) {
        throw new RosterFileError('fileTooLarge', { limit: MAX_FILE_MEGABYTES });
    }
};

const toCellText = (value) => {
    const text = value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
    return text
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize('NFC');
};

const createSheet = (name, rows) => ({ name, cells: rows.map((row) => row.map(toCellText)) });

/** Reads the text of a CSV file, or of cells copied from a spreadsheet. */
export const readTextSheets = (text) => {
    assertFileSize(text.length);
    const { data, errors } = Papa.parse(text.replaceAll('\r\n', '\n'), {
        delimitersToGuess: ['\t', ';', ','],
    });
    const quoteError = errors.find(({ type }) => type === 'Quotes');
    if (quoteError) {
        throw new RosterFileError('unmatchedQuote', { rowNumber: quoteError.row + 1 });
    }
    return [createSheet('', data)];
};

const readWorkbookSheets = async (bytes) => {
    try {
        return (await readExcelFile(bytes)).map(({ sheet, data }) => createSheet(sheet, data));
    } catch (error) {
        // Excel encrypts an .xlsx file into the container format of .xls.
        const isEncrypted = error.code === 'XLS_FILE_NOT_SUPPORTED';
        throw new RosterFileError(isEncrypted ? 'protectedWorkbook' : 'unreadableFile');
    }
};

/** `bytes` is a Uint8Array or an ArrayBuffer. */
export const readFileSheets = async (bytes, fileName) => {
    assertFileSize(bytes.byteLength);
    if (/\.xls[xm]$/i.test(fileName)) {
        return readWorkbookSheets(bytes);
    }
    if (!/\.(csv|tsv|txt)$/i.test(fileName)) {
        throw new RosterFileError(/\.xls$/i.test(fileName) ? 'legacyWorkbook' : 'unreadableFile');
    }
    const { encoding } = detect(bytes, { detectEncodings: TEXT_ENCODINGS });
    if (!encoding) {
        throw new RosterFileError('unreadableFile');
    }
    return readTextSheets(new TextDecoder(encoding).decode(bytes));
};

import { readFile } from 'node:fs/promises';

import differenceWith from 'lodash/differenceWith.js';
import isEqual from 'lodash/isEqual.js';

import { HOST, PORTS } from '../environment.js';

const INDEX_FILE_URL = new URL('../../backend/firestore.indexes.json', import.meta.url);

/** The fields that no query sorts by, sums or compares with a range operator. */
const EQUALITY_FIELD_PATTERN =
    /(By|Ids?|Name|^(direction|id|kind|program|role|state|status|weekday))$/;

const toIndexDefinition = ({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
});

/**
 * The emulator reports a query's equality fields in alphabetical order, then its other fields, and
 * no operators. So `a == 1 && b == 1` and `a == 1 && b > 1` look the same, and the name of the
 * last field decides. An unlisted name counts as a range: a spare index does no harm.
 */
const isEqualityOnly = ({ fields }) => {
    const fieldPaths = fields.map(({ fieldPath }) => fieldPath);
    return (
        fields.every(({ order }) => order !== 'DESCENDING') &&
        isEqual(fieldPaths, fieldPaths.toSorted()) &&
        EQUALITY_FIELD_PATTERN.test(fieldPaths.at(-1))
    );
};

/**
 * Returns the composite indexes that the queries of `projectId` have needed since the emulator
 * started and that firestore.indexes.json lacks, in that file's format.
 */
export const findMissingIndexes = async (projectId) => {
    const project = `projects/${projectId}`;
    const url = `http://${HOST}:${PORTS.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`;
    const response = await fetch(url);
    if (!response.ok) {
        throw new Error(`GET ${url} returned status=${response.status}`);
    }
    const { reports = [] } = await response.json();
    const requiredIndexes = reports
        .map(toIndexDefinition)
        .filter((index) => !isEqualityOnly(index));
    const { indexes } = JSON.parse(await readFile(INDEX_FILE_URL, 'utf8'));
    return differenceWith(requiredIndexes, indexes, isEqual);
};

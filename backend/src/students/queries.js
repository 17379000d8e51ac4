import { readAcademyCollection } from '../core/documents.js';

export const readActiveStudents = (scope, ...filters) =>
    readAcademyCollection(scope, 'students', ['status', '==', 'active'], ...filters);

export const readChildren = (scope, guardianId) =>
    readAcademyCollection(scope, 'students', ['guardianIds', 'array-contains', guardianId]);

import { REQUEST_TIMEOUT_MS } from '@madang/domain/config';
import { MINUTE_MS } from '@madang/domain/dates';
import { httpsCallable } from 'firebase/functions';

const CALLABLE_NAMES = [
    'cancelDeletion',
    'changeStaffRole',
    'createInvite',
    'getAcademyByJoinCode',
    'listAcademiesToClose',
    'registerAcademy',
    'removeStaffMember',
    'requestDeletion',
    'revokeInvite',
    'saveAcademyProfile',
    'submitApplication',
];

/** These write up to thousands of documents in one call, and get a longer timeout. */
const BULK_CALLABLE_NAMES = ['createFamilyInvites', 'importStudents'];

/** Returns a function for each callable, which takes its input and resolves with its result. */
export const createCallableApi = (functions) => {
    const createEntry = (name, timeout) => [
        name,
        async (input) => (await httpsCallable(functions, name, { timeout })(input)).data,
    ];
    return Object.fromEntries([
        ...CALLABLE_NAMES.map((name) => createEntry(name, REQUEST_TIMEOUT_MS)),
        ...BULK_CALLABLE_NAMES.map((name) => createEntry(name, MINUTE_MS)),
    ]);
};

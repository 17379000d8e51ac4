import { FUNCTIONS_REGION } from '@madang/domain/config';
import { academyInputSchema } from '@madang/domain/fields';
import { getMemberId } from '@madang/domain/members/roles';
import { HttpsError, onCall } from 'firebase-functions/https';

import { logError } from './logError.js';
import { enforceRateLimit } from './rateLimit.js';

/** `access` value: callers need no account. */
export const PUBLIC = 'public';

/** `access` value: callers need an account, but no membership. */
export const SIGNED_IN = 'signedIn';

/** Parses `data`, or throws the first issue's `errorCode` and `field`. */
export const parseInput = (schema, data) => {
    const result = schema.safeParse(data, { error: () => 'invalidInput' });
    if (result.success) {
        return result.data;
    }
    const [issue] = result.error.issues;
    const field = issue.path.join('.');
    throw new HttpsError('invalid-argument', `field=${field} failed validation: ${issue.code}`, {
        errorCode: issue.message,
        field,
    });
};

export const createPermissionError = (message) =>
    new HttpsError('permission-denied', message, { errorCode: 'permissionDenied' });

const authorizeCaller = async (db, access, request) => {
    const authUserId = request.auth?.uid ?? null;
    if (access === PUBLIC) {
        return { authUserId };
    }
    if (authUserId === null) {
        throw new HttpsError('unauthenticated', 'request.auth is missing', {
            errorCode: 'unauthenticated',
        });
    }
    if (access === SIGNED_IN) {
        return { authUserId };
    }

    const { academyId } = parseInput(academyInputSchema, request.data);
    const member = (await db.doc(`members/${getMemberId(academyId, authUserId)}`).get()).data();
    if (!access.includes(member?.role)) {
        throw createPermissionError(
            `role=${member?.role} in academyId=${academyId} is not one of: ${access.join(', ')}`,
        );
    }
    return member;
};

/**
 * Defines a callable. `access` is `PUBLIC`, `SIGNED_IN`, or the roles that the caller may hold in
 * the input's `academyId`. `handle(input, context)` receives the input parsed by `schema`. Its
 * `context` holds the dependencies of `createFunctions` and `caller`: the member document when
 * `access` lists roles, otherwise `{ authUserId }`.
 */
export const defineCallable = ({ access, schema, handle, rateLimit, options }) => ({
    access,
    schema,
    createFunction: (dependencies) =>
        onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
            try {
                const caller = await authorizeCaller(dependencies.db, access, request);
                const input = parseInput(schema, request.data ?? {});
                if (rateLimit) {
                    await enforceRateLimit(dependencies, rateLimit, request.rawRequest);
                }
                return await handle(input, { ...dependencies, caller });
            } catch (error) {
                if (error instanceof HttpsError) {
                    throw error;
                }
                // Without `details`, a client cannot tell a server fault from a network failure.
                logError('The callable failed', error);
                throw new HttpsError('internal', 'The handler threw an unexpected error', {
                    errorCode: 'unexpected',
                });
            }
        }),
});

const ERROR_CODES_BY_SDK_CODE = {
    'auth/email-already-in-use': 'emailInUse',
    'auth/invalid-credential': 'wrongCredentials',
    'auth/invalid-email': 'invalidEmail',
    'auth/network-request-failed': 'offline',
    'auth/too-many-requests': 'tooManyRequests',
    'auth/user-disabled': 'wrongCredentials',
    'auth/user-not-found': 'wrongCredentials',
    'auth/user-token-expired': 'unauthenticated',
    'auth/weak-password': 'weakPassword',
    'auth/wrong-password': 'wrongCredentials',
    'deadline-exceeded': 'timeout',
    'functions/deadline-exceeded': 'timeout',
    // The Functions SDK reports a network failure as `internal`. A server fault has `details`.
    'functions/internal': 'offline',
    'functions/unauthenticated': 'unauthenticated',
    'functions/unavailable': 'offline',
    'permission-denied': 'permissionDenied',
    unavailable: 'offline',
};

/** Converts an SDK `error` to a failure: `{ errorCode, ...values }`. */
export const toFailure = (error) =>
    error.details?.errorCode
        ? error.details
        : { errorCode: ERROR_CODES_BY_SDK_CODE[error.code] ?? 'unexpected' };

/** Returns the message `errors.<errorCode>` of the translator `t`, filled with the failure's values. */
export const describeFailure = (t, { errorCode, ...values }) =>
    t([`errors.${errorCode}`, 'errors.unexpected'], { replace: values });

export const describeFailure = (t, { errorCode, ...values }) =>
    t([`errors.${errorCode}`, 'errors.unexpected'], { replace: values });

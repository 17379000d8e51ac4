/** Captures the warnings and errors that are logged during the test, and returns their reader. */
export const captureLogs = (testContext) => {
    const { mock } = testContext.mock.method(process.stderr, 'write', () => true);
    return () => mock.calls.map((call) => call.arguments[0]).join('');
};

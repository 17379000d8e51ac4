import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';

import { buildAnnouncement, buildInvite } from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { failBulkWrite } from '../support/backend.js';
import { createFakePushSender } from '../support/createFakePushSender.js';
import { captureLogs } from '../support/logs.js';
import { readSourceFiles } from '../support/readSourceFiles.js';

/** The errors of SDKs and vendors can quote the data of their request. */
const error = Object.assign(new Error('Rejected Doyun Kim\n    at 01000000117, token=SECRET'), {
    code: 'UPSTREAM',
});

const FAILURES = {
    'a push': (academy) => academy.callAsOperator('remindUnpaid'),
    'a checkout': ({ callAs, parent, invoiceId }) => callAs(parent, 'startPayment', { invoiceId }),
    'a callable': (academy, testContext) => {
        failBulkWrite(testContext, 0, error);
        return academy.callAsOperator('remindUnpaid');
    },
    'a trigger': async ({ deliverChange, addDocument }, testContext) => {
        failBulkWrite(testContext, 0, error);
        return deliverChange('syncAnnouncement', {
            after: await addDocument('announcements', buildAnnouncement()),
        });
    },
    'a job': async (academy, testContext) => {
        await academy.addDocument(
            'invites',
            buildInvite({ expiresAt: '2020-01-01T00:00:00.000Z' }),
        );
        failBulkWrite(testContext, 0, error);
        return academy.functions.eraseExpiredData.run();
    },
};

for (const [operation, causeFailure] of Object.entries(FAILURES)) {
    test(`logs the code of the error, not its message, when ${operation} fails`, async (testContext) => {
        const academy = await createTestAcademy({
            pushSender: createFakePushSender({ error }),
            paymentProvider: { createCheckout: () => Promise.reject(error) },
        });
        const { id: invoiceId } = await academy.addInvoice({ student: await academy.addStudent() });
        const readLogs = captureLogs(testContext);

        const result = await Promise.allSettled([
            causeFailure({ ...academy, invoiceId }, testContext),
        ]);

        assert.match(readLogs(), /code=UPSTREAM/);
        // The runtime also logs what a trigger or a job throws.
        assert.doesNotMatch(
            readLogs() + inspect(result, { depth: null }),
            /Doyun|01000000117|SECRET/,
        );
    });
}

test('logs only through logError', () => {
    const loggingPaths = readSourceFiles()
        .filter(({ text }) => /\b(console|logger)\.\w+\(/.test(text))
        .map(({ path }) => path);

    assert.deepEqual(loggingPaths, ['core/logError.js']);
});

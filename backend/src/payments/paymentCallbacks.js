import { FUNCTIONS_REGION } from '@madang/domain/config';
import { idSchema } from '@madang/domain/fields';
import { applyApproval, applyCheckoutReturn, applyDecline } from '@madang/domain/tuition/payments';
import express from 'express';
import { onRequest } from 'firebase-functions/https';

import { logError } from '../core/logError.js';
import { PAYMENT_FUNCTION_OPTIONS } from './functionOptions.js';
import { recordAttemptEvent } from './recordAttemptEvent.js';

/** The app closes its browser as soon as this page has loaded. */
const EXIT_PAGE = `<!doctype html>
<meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Madang</title>
<p style="margin-top:40vh;text-align:center;font-family:sans-serif">마당 앱으로 돌아가요.<br>Returning to Madang.</p>`;

const sendExitPage = (response) => response.set('cache-control', 'no-store').send(EXIT_PAGE);

const findAttempt = async (db, attemptId) =>
    idSchema.safeParse(attemptId).success
        ? (await db.doc(`paymentAttempts/${attemptId}`).get()).data()
        : undefined;

const handleReturn = async (context, request, response) => {
    const attempt = await findAttempt(context.db, request.params.attemptId);
    if (!attempt) {
        return response.status(404).json({ errorCode: 'unknownAttempt' });
    }
    await recordAttemptEvent(context, attempt, applyCheckoutReturn);
    return sendExitPage(response);
};

const handleConfirmation = async (context, request, response) => {
    let confirmation;
    try {
        confirmation = context.paymentProvider.parseConfirmation(request);
    } catch {
        return response.status(401).json({ errorCode: 'invalidConfirmation' });
    }
    const { attemptId, outcome, amountKrw, paymentRef } = confirmation;
    const attempt = await findAttempt(context.db, attemptId);
    if (!attempt) {
        return response.status(404).json({ errorCode: 'unknownAttempt' });
    }
    if (attempt.amountKrw !== amountKrw) {
        return response.status(409).json({ errorCode: 'amountMismatch' });
    }

    const applyOutcome = outcome === 'approved' ? applyApproval : applyDecline;
    await recordAttemptEvent(context, attempt, (event) => applyOutcome({ ...event, paymentRef }));
    return response.sendStatus(204);
};

/** Replaces the default handler of Express, which logs the error's message. */
const handleError = (error, _request, response, _next) => {
    logError('The payment callback failed', error);
    response.sendStatus(error.status ?? 500);
};

export const paymentCallbacks = {
    createFunction: (context) =>
        onRequest(
            { region: FUNCTIONS_REGION, ...PAYMENT_FUNCTION_OPTIONS },
            express()
                .get('/return/:attemptId', (request, response) =>
                    handleReturn(context, request, response),
                )
                .get('/cancel', (_request, response) => sendExitPage(response))
                .post('/confirmation', (request, response) =>
                    handleConfirmation(context, request, response),
                )
                .use(handleError),
        ),
};

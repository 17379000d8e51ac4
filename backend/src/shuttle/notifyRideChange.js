import { getCurrentInstant, toKoreaTime } from '@madang/domain/dates';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import min from 'lodash/min.js';

import { defineTrigger } from '../core/defineTrigger.js';
import { findAcademyDocument } from '../core/documents.js';
import { notifyGuardians } from '../notifications/recipients.js';

const TYPES_BY_STATE = {
    onBoard: 'rideOnBoard',
    droppedOff: 'rideDroppedOff',
    absent: 'rideAbsent',
};

export const notifyRideChange = defineTrigger({
    onEvent: onDocumentUpdated,
    collection: 'rideEvents',
    handle: async ({ before, after }, context) => {
        const { id, academyId, studentId, routeName, state, previousState, at } = after;
        if (state === before.state) {
            return;
        }
        const student = await findAcademyDocument({ ...context, academyId }, 'students', studentId);
        if (!student) {
            return;
        }

        const isUndo = previousState === null;
        await notifyGuardians(context, student, {
            key: `ride_${id}_${state}_${Date.parse(at)}`,
            type: isUndo ? 'rideCorrected' : TYPES_BY_STATE[state],
            values: { context: state, routeName, time: toKoreaTime(at) },
            target: { type: 'ride', id: studentId },
            // Events arrive in any order, so the tap time orders the inbox.
            createdAt: min([at, getCurrentInstant(context.clock)]),
        });
    },
});

import { getCurrentInstant } from '@madang/domain/dates';
import { getFirestore } from 'firebase-admin/firestore';

/**
 * The built-in `PushSender`, whose interface is `send({ notification, pushToken })`. It stamps
 * `pushedAt`, which the `PushGateway` of a running app observes. It cannot wake a closed app.
 */
export const createInboxPushSender = ({ app, clock }) => ({
    send: ({ notification }) =>
        getFirestore(app)
            .doc(`notifications/${notification.id}`)
            .update({ pushedAt: getCurrentInstant(clock) }),
});

import { onDocumentWritten } from 'firebase-functions/firestore';

import { defineTrigger } from '../core/defineTrigger.js';
import { findAcademyDocument } from '../core/documents.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { deleteSubjectNotifications, getDocumentSubjectId } from '../notifications/subjects.js';

/**
 * Defines a trigger that keeps the inbox copies of a client-written `collection` in step with it.
 * `buildMessages(document, scope)` returns the messages for `sendNotifications`, without `key`.
 * `beforeSend(document, messages, scope)` is optional, and must be idempotent.
 * The document is read after sending, because its deletion can be delivered before its creation.
 */
export const defineInboxSync = ({ collection, buildMessages, beforeSend }) =>
    defineTrigger({
        onEvent: onDocumentWritten,
        collection,
        handle: async ({ before, after }, context) => {
            const { id, academyId } = after ?? before;
            const scope = { ...context, academyId };
            const subjectId = getDocumentSubjectId(collection, id);
            const isStored = async () => Boolean(await findAcademyDocument(scope, collection, id));

            if (!before && (await isStored())) {
                const messages = (await buildMessages(after, scope)).map((message) => ({
                    ...message,
                    key: subjectId,
                    subjectIds: [...message.subjectIds, subjectId],
                }));
                await beforeSend?.(after, messages, scope);
                await sendNotifications(context, academyId, messages);
            }
            if (!(await isStored())) {
                await deleteSubjectNotifications(scope, subjectId);
            }
        },
    });

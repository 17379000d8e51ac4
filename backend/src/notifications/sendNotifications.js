import { getCurrentInstant } from '@madang/domain/dates';
import { getMemberId } from '@madang/domain/members/roles';
import { CATEGORIES_BY_TYPE } from '@madang/domain/notifications/categories';

import { createMissingDocuments } from '../core/bulkWrites.js';
import { findAcademyDocuments } from '../core/documents.js';
import { logError } from '../core/logError.js';
import { renderText } from './renderText.js';

const PUSH_TIMEOUT_MS = 3000;

const buildNotification = (message, recipient, createdAt) => ({
    id: `${message.key}_${recipient.id}`,
    academyId: recipient.academyId,
    recipientId: recipient.authUserId,
    type: message.type,
    ...renderText(message.type, message.values, recipient.locale),
    target: message.target,
    subjectIds: message.subjectIds,
    familyId: message.familyId ?? null,
    createdAt: message.createdAt ?? createdAt,
    readAt: null,
    pushedAt: null,
});

const pushNotification = async (pushSender, notification, recipient) => {
    if (!recipient.notificationSettings[CATEGORIES_BY_TYPE[notification.type]]) {
        return;
    }
    try {
        await pushSender.send({ notification, pushToken: recipient.pushToken });
    } catch (error) {
        logError(`Push failed for notificationId=${notification.id}`, error);
    }
};

const waitForPushes = async (pushes) => {
    let timer;
    const timeout = new Promise((resolve) => {
        timer = setTimeout(resolve, PUSH_TIMEOUT_MS);
    });
    await Promise.race([Promise.all(pushes), timeout]);
    clearTimeout(timer);
};

/**
 * Writes each of `messages` to its recipients' inboxes, then pushes it where their toggle is on.
 * A failed or slow push does not fail the caller. A message has:
 * - `key`: identifies the event. A recipient receives each key once, however often it is sent.
 * - `recipientIds`: auth user ids. Those who are not members of the academy are skipped.
 * - `type` and `values`: select and fill the text in messages/.
 * - `target`: `{ type, id }` of the record that the notification opens.
 * - `subjectIds`: the people and records that the text names. Erasing one erases the notification.
 * - `createdAt` (optional): its position in the inbox. The default is the current instant.
 */
export const sendNotifications = async ({ db, clock, pushSender }, academyId, messages) => {
    const toMemberId = (authUserId) => getMemberId(academyId, authUserId);
    const memberIds = messages.flatMap(({ recipientIds }) => recipientIds.map(toMemberId));
    const membersById = await findAcademyDocuments({ db, academyId }, 'members', memberIds);
    const findMember = (authUserId) => membersById.get(toMemberId(authUserId));

    const notifications = messages.flatMap((message) =>
        [...new Set(message.recipientIds)]
            .map(findMember)
            .filter(Boolean)
            .map((recipient) => buildNotification(message, recipient, getCurrentInstant(clock))),
    );
    const createdNotifications = await createMissingDocuments(db, 'notifications', notifications);

    const pushes = createdNotifications.map((notification) =>
        pushNotification(pushSender, notification, findMember(notification.recipientId)),
    );
    await waitForPushes(pushes);
    return createdNotifications;
};

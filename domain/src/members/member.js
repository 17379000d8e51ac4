import { NOTIFICATION_CATEGORIES } from '../notifications/categories.js';
import { getMemberId } from './roles.js';

export const createMember = ({ academyId, authUserId, role, name, phone, locale, createdAt }) => ({
    id: getMemberId(academyId, authUserId),
    academyId,
    authUserId,
    role,
    name,
    phone,
    locale,
    pushToken: null,
    notificationSettings: Object.fromEntries(
        NOTIFICATION_CATEGORIES.map((category) => [category, true]),
    ),
    deletionRequestedAt: null,
    createdAt,
});

import { getMemberId } from './roles.js';

/** The keys of a member's `notificationSettings`. Each notification has one category. */
export const NOTIFICATION_CATEGORIES = [
    'shuttle',
    'attendance',
    'tuition',
    'schedule',
    'news',
    'admissions',
];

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

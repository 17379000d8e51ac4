import { z } from 'zod';

import {
    academyInputSchema,
    createIdListSchema,
    idSchema,
    inviteCodeSchema,
    nameSchema,
    phoneSchema,
} from '../fields.js';
import { generateId } from '../ids.js';
import { LANGUAGES } from '../languages.js';
import { MEMBER_ROLES } from '../members/roles.js';

export const MAX_INVITE_STUDENT_COUNT = 10;

export const createInviteSchema = academyInputSchema
    .extend({
        id: idSchema.default(generateId),
        role: z.enum(MEMBER_ROLES),
        studentIds: createIdListSchema(MAX_INVITE_STUDENT_COUNT).default([]),
        recipientName: nameSchema.nullable().default(null),
    })
    .refine(({ role, studentIds }) => (role === 'parent') === studentIds.length > 0, {
        path: ['studentIds'],
        error: 'invalidInput',
    });

export const guardianInviteFormSchema = z.object({
    studentIds: createIdListSchema(MAX_INVITE_STUDENT_COUNT).min(1, 'childRequired'),
});

export const revokeInviteSchema = academyInputSchema.extend({ inviteId: idSchema });

export const redeemInviteSchema = z.object({
    inviteCode: inviteCodeSchema,
    name: nameSchema,
    phone: phoneSchema,
    locale: z.enum(LANGUAGES).default('ko'),
});

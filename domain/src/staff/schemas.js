import { z } from 'zod';

import { academyInputSchema, idSchema, nameSchema } from '../fields.js';
import { STAFF_ROLES } from '../members/roles.js';

const roleSchema = z.enum(STAFF_ROLES);

const staffInputSchema = academyInputSchema.extend({ authUserId: idSchema });

export const staffInviteFormSchema = z.object({ recipientName: nameSchema, role: roleSchema });

export const changeStaffRoleSchema = staffInputSchema.extend({ role: roleSchema });

export const successorFormSchema = z.object({ successorId: idSchema });

/** `successorId` takes over the member's classes, and is required only if they teach any. */
export const removeStaffMemberSchema = staffInputSchema.extend({
    successorId: idSchema.nullable().default(null),
});

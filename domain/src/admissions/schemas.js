import { z } from 'zod';

import { getAge } from '../dates.js';
import {
    academyInputSchema,
    createIdListSchema,
    createTextSchema,
    idSchema,
    joinCodeSchema,
    nameSchema,
    noteSchema,
    phoneSchema,
    reasonSchema,
    timeSchema,
    typedDateSchema,
    weekdaySchema,
} from '../fields.js';
import { GENDERS, MAX_STUDENT_CLASS_COUNT } from '../students/student.js';

const MAX_ADDRESS_LENGTH = 200;

const APPLICANT_AGE_LIMIT_YEARS = 19;
const MAX_PREFERRED_SLOT_COUNT = 14;

const applicationSchema = z
    .object({
        childName: nameSchema,
        birthDate: typedDateSchema,
        gender: z.enum(GENDERS).default('unspecified'),
        program: nameSchema,
        preferredSlots: z
            .array(z.object({ weekday: weekdaySchema, start: timeSchema }))
            .min(1, 'weekdayRequired')
            .max(MAX_PREFERRED_SLOT_COUNT, 'tooMany'),
        needsShuttle: z.boolean(),
        pickupAddress: createTextSchema(MAX_ADDRESS_LENGTH).default(''),
        parentName: nameSchema,
        parentPhone: phoneSchema,
        note: noteSchema.default(''),
    })
    .refine(({ needsShuttle, pickupAddress }) => !needsShuttle || pickupAddress !== '', {
        path: ['pickupAddress'],
        error: 'pickupAddressRequired',
    })
    // The consent covers an address only for the shuttle.
    .overwrite((fields) => (fields.needsShuttle ? fields : { ...fields, pickupAddress: '' }));

/** Returns the schema of the admission form, with the age rule evaluated on `today`. */
export const createApplicationSchema = (today) =>
    applicationSchema.safeExtend({
        birthDate: typedDateSchema.refine(
            (birthDate) =>
                birthDate < today && getAge(birthDate, today) < APPLICANT_AGE_LIMIT_YEARS,
            'birthDateOutOfRange',
        ),
    });

export const consentSchema = z.boolean('consentRequired').refine(Boolean, 'consentRequired');

export const submitApplicationSchema = z.object({
    id: idSchema,
    joinCode: joinCodeSchema,
    hasConsent: consentSchema,
    application: applicationSchema,
});

export const applicationInputSchema = academyInputSchema.extend({ applicationId: idSchema });

export const updateApplicationSchema = applicationInputSchema.extend({
    application: applicationSchema,
});

export const contactConfirmationSchema = z.boolean().refine(Boolean, 'contactRequired');

export const approvalSchema = z.object({
    classIds: createIdListSchema(MAX_STUDENT_CLASS_COUNT).min(1, 'classRequired'),
    shuttleStopId: idSchema.nullable().default(null),
    hasContacted: z.boolean().default(false),
});

export const rejectionSchema = z.object({
    rejectReason: reasonSchema,
    hasContacted: z.boolean().default(false),
});

export const approveApplicationSchema = applicationInputSchema.extend(approvalSchema.shape);

export const rejectApplicationSchema = applicationInputSchema.extend(rejectionSchema.shape);

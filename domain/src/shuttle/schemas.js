import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';

import {
    academyInputSchema,
    createIdListSchema,
    createTextSchema,
    idSchema,
    instantSchema,
    MAX_NAME_LENGTH,
    nameSchema,
} from '../fields.js';
import { DIRECTIONS } from './rides.js';

export const MAX_STOP_COUNT = 40;

const MAX_RIDER_COUNT = 60;
const MAX_STOP_ASSIGNMENT_COUNT = 5000;

const createStopsSchema = (stopSchema) =>
    z
        .array(stopSchema)
        .min(1, 'stopRequired')
        .max(MAX_STOP_COUNT, 'tooMany')
        .refine((stops) => uniqBy(stops, 'id').length === stops.length);

const stopFormSchema = z.object({ id: idSchema, label: nameSchema });

/** Each sets a student's pickup stop. A null `stopId` removes it. */
const stopAssignmentsSchema = z
    .array(z.object({ studentId: idSchema, stopId: idSchema.nullable() }))
    .max(MAX_STOP_ASSIGNMENT_COUNT, 'tooMany');

export const routeFormSchema = z.object({
    name: nameSchema,
    stops: createStopsSchema(stopFormSchema),
    stopAssignments: stopAssignmentsSchema,
});

const assignsOnlyOwnStops = ({ route, stopAssignments }) =>
    stopAssignments.every(
        ({ stopId }) => stopId === null || route.stops.some(({ id }) => id === stopId),
    );

export const saveShuttleRouteSchema = academyInputSchema
    .extend({
        route: z.object({
            id: idSchema,
            name: nameSchema,
            stops: createStopsSchema(stopFormSchema.extend({ order: z.int().min(0) })),
        }),
        stopAssignments: stopAssignmentsSchema.default([]),
    })
    .refine(assignsOnlyOwnStops, { path: ['stopAssignments'] });

export const deleteShuttleRouteSchema = academyInputSchema.extend({ routeId: idSchema });

const runFields = {
    routeId: idSchema,
    direction: z.enum(DIRECTIONS),
    studentIds: createIdListSchema(MAX_RIDER_COUNT).min(1, 'riderRequired'),
};

export const runFormSchema = z.object({
    ...runFields,
    driverName: nameSchema,
    hasCheckedSeatBelts: z.boolean().refine(Boolean, 'seatBeltCheckRequired'),
});

export const startShuttleRunSchema = academyInputSchema.extend({
    ...runFields,
    id: idSchema,
    driverName: createTextSchema(MAX_NAME_LENGTH).default(''),
    hasCheckedSeatBelts: z.boolean().default(false),
});

export const runInputSchema = academyInputSchema.extend({ runId: idSchema });

export const addShuttleRiderSchema = runInputSchema.extend({
    id: idSchema,
    studentId: idSchema,
    at: instantSchema.optional(),
});

export const endShuttleRunSchema = runInputSchema.extend({
    isVehicleEmpty: z.literal(true, 'vehicleCheckRequired'),
});

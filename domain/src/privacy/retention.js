import { addDays, toKoreaDate } from '../dates.js';

/** Within the 10 days that Korean privacy law allows for an answer. */
export const ERASURE_DELAY_DAYS = 7;

/** Also applies to announcements, whose read counts come from their notifications. */
export const NOTIFICATION_RETENTION_DAYS = 90;

/** Returns the date on which a request becomes due. The next daily job carries it out. */
export const getErasureDate = (requestedAt) =>
    addDays(toKoreaDate(requestedAt), ERASURE_DELAY_DAYS);

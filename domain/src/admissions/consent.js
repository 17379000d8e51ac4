/** Stored with each application. Increase it when the consent text changes. */
export const CONSENT_VERSION = 1;

/** How long a rejected application is kept. The consent text names this period. */
export const REJECTED_APPLICATION_RETENTION_DAYS = 90;

/** Returns the absolute URL of the site's route `path`. */
export const getSiteUrl = (path) => new URL(`#${path}`, window.location.href).href;

/** Returns the URL that opens `path` in the phone app. */
export const getAppUrl = (path) => `madang://${path}`;

const KEY_PREFIX = 'cache/';
const WRITE_DELAY_MS = 300;

/**
 * Stores the last result of each query that has a `cacheName`, for a start with no signal. The
 * cache is a copy of server data, so a failed read or write only makes it miss.
 */
export const createQueryCache = (storage, getAuthUserId) => {
    const pendingWrites = new Map();
    const getKey = (cacheName) => `${KEY_PREFIX}${getAuthUserId()}/${cacheName}`;

    const read = (cacheName) =>
        storage
            .getItem(getKey(cacheName))
            .then(JSON.parse)
            .catch(() => null);

    const flushWrites = () => {
        for (const [key, data] of pendingWrites) {
            storage.setItem(key, JSON.stringify(data)).catch(() => {});
        }
        pendingWrites.clear();
    };

    const write = (cacheName, data) => {
        if (!getAuthUserId()) {
            return;
        }
        if (pendingWrites.size === 0) {
            setTimeout(flushWrites, WRITE_DELAY_MS);
        }
        pendingWrites.set(getKey(cacheName), data);
    };

    const clear = async () => {
        pendingWrites.clear();
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
        await Promise.all(keys.map((key) => storage.removeItem(key)));
    };

    return { read, write, clear };
};

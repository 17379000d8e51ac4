/** Returns `enqueueTask(key, task)`, which runs the tasks of one `key` in order, one at a time. */
export const createTaskQueue = () => {
    const lastResultsByKey = new Map();
    return async (key, task) => {
        const result = Promise.allSettled([lastResultsByKey.get(key)]).then(() => task());
        lastResultsByKey.set(key, result);
        try {
            return await result;
        } finally {
            if (lastResultsByKey.get(key) === result) {
                lastResultsByKey.delete(key);
            }
        }
    };
};

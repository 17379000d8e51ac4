/** A `PushSender` that records its `sends`. Each one awaits `delay`, then throws `error` if given. */
export const createFakePushSender = ({ error, delay } = {}) => {
    const sends = [];
    return {
        sends,
        send: async (push) => {
            sends.push(push);
            await delay;
            if (error) {
                throw error;
            }
        },
    };
};

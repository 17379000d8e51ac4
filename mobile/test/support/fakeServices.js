/** Set `failure` to make reads and writes reject with it. */
export const createFakeStorage = () => {
    const values = new Map();
    const storage = { failure: null, values };
    const addFailureCheck =
        (operation) =>
        async (...args) => {
            if (storage.failure) {
                throw storage.failure;
            }
            return operation(...args);
        };
    return Object.assign(storage, {
        getItem: addFailureCheck((key) => values.get(key) ?? null),
        setItem: addFailureCheck((key, value) => values.set(key, value)),
        removeItem: addFailureCheck((key) => values.delete(key)),
        getAllKeys: addFailureCheck(() => [...values.keys()]),
    });
};

/** A new listener first receives `initialValue`, if there is one. */
const createEventSource = (initialValue) => {
    const listeners = new Set();
    return {
        emit: (value) => listeners.forEach((listener) => listener(value)),
        subscribe: (listener) => {
            listeners.add(listener);
            if (initialValue !== undefined) {
                listener(initialValue);
            }
            return () => listeners.delete(listener);
        },
    };
};

export const createFakeNetwork = (isOnline) => {
    const { emit, subscribe } = createEventSource(isOnline);
    return { setOnline: emit, onConnectionChange: subscribe };
};

export const createFakeDevice = ({ languageTag = 'en-US', fontScale = 1, launchUrl } = {}) => ({
    getFontScale: () => fontScale,
    getLanguageTag: () => languageTag,
    shareText: jest.fn(),
    openUrl: jest.fn(),
    openSettings: jest.fn(),
    onOpenUrl: createEventSource(launchUrl).subscribe,
});

export const createFakeNotifier = ({ isGranted = true, launchData } = {}) => {
    const { emit, subscribe } = createEventSource(launchData);
    const displayed = [];
    return {
        displayed,
        pressNotification: ({ data }) => emit(data),
        hasPermission: async () => isGranted,
        requestPermission: async () => isGranted,
        display: async (notification) => isGranted && displayed.push(notification),
        onPress: subscribe,
        clear: async () => displayed.splice(0),
    };
};

export const createFakeCalendar = ({ isGranted = true } = {}) => ({
    requestPermission: async () => isGranted,
    replaceCalendar: jest.fn(async () => 'calendar-1'),
});

/** A `PushGateway` whose `register` awaits `delay`, then throws `error` if given. */
export const createFakePushGateway = ({ error, delay } = {}) => {
    const { emit, subscribe } = createEventSource();
    return {
        deliverMessage: emit,
        onMessage: subscribe,
        register: jest.fn(async () => {
            await delay;
            if (error) {
                throw error;
            }
            return 'fake-token';
        }),
    };
};

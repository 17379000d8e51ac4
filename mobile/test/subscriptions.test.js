import { createQueryCache } from '../src/stores/queryCache';
import { createSubscriptions } from '../src/stores/subscriptions';
import { createFakeStorage } from './support/fakeServices';

const createFakeQuery = (fields) => {
    const unsubscribe = jest.fn();
    const subscribe = jest.fn(() => unsubscribe);
    return {
        key: 'students',
        isCacheable: Boolean,
        subscribe,
        unsubscribe,
        emitData: (data) => subscribe.mock.lastCall[1].onData(data),
        ...fields,
    };
};

let queryCache;
let subscriptions;

const getResult = () => subscriptions.store.getState().students;

beforeEach(() => {
    jest.useFakeTimers();
    queryCache = createQueryCache(createFakeStorage(), () => 'user');
    subscriptions = createSubscriptions({ firebase: {}, queryCache });
});

afterEach(() => jest.useRealTimers());

test('shares one listener among the users of a query', () => {
    const query = createFakeQuery();

    subscriptions.retainQuery(query);
    subscriptions.retainQuery(query);

    expect(query.subscribe).toHaveBeenCalledTimes(1);
});

test('stops the listener when its last user releases it', () => {
    const query = createFakeQuery();

    subscriptions.retainQuery(query)();
    jest.advanceTimersByTime(0);

    expect(query.unsubscribe).toHaveBeenCalledTimes(1);
});

test('fails with a timeout after 10 seconds without data', () => {
    subscriptions.retainQuery(createFakeQuery());

    jest.advanceTimersByTime(9999);
    expect(getResult()).toBeUndefined();
    jest.advanceTimersByTime(1);

    expect(getResult()).toEqual({ failure: { errorCode: 'timeout' } });
});

test('recovers when data arrives after the timeout', () => {
    const query = createFakeQuery();
    subscriptions.retainQuery(query);
    jest.advanceTimersByTime(10_000);

    query.emitData(['Ara']);

    expect(getResult()).toEqual({ data: ['Ara'] });
});

test('does not replace server data with a cache read that finishes later', async () => {
    const query = createFakeQuery({ cacheName: 'students' });
    queryCache.write('students', ['cached']);
    await jest.runAllTimersAsync();

    subscriptions.retainQuery(query);
    query.emitData(['current']);
    await jest.runAllTimersAsync();

    expect(getResult()).toEqual({ data: ['current'] });
});

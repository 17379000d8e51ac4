import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../src/services/network';

jest.mock('@react-native-community/netinfo', () => ({
    configure: jest.fn(),
    addEventListener: jest.fn(),
}));

test.each([
    { isConnected: true, isOnline: true },
    { isConnected: null, isOnline: true },
    { isConnected: false, isOnline: false },
])('reports isOnline=$isOnline when isConnected=$isConnected', ({ isConnected, isOnline }) => {
    const listener = jest.fn();
    createNetwork().onConnectionChange(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(isOnline);
});

test('returns the unsubscribe function of NetInfo', () => {
    const unsubscribe = jest.fn();
    NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

    expect(createNetwork().onConnectionChange(jest.fn())).toBe(unsubscribe);
});

test('disables the reachability check', () => {
    createNetwork();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

import NetInfo from '@react-native-community/netinfo';

export const createNetwork = () => {
    // The reachability check would poll a Google server.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        /** `isConnected` is null while it is unknown, which counts as online. */
        onConnectionChange: (listener) =>
            NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    };
};

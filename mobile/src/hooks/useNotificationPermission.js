import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** `hasPermission` is null until known, and is read again on a return from the system's settings. */
export const useNotificationPermission = () => {
    const { notifier, statusStore } = useRuntime();
    const resumeCount = useStore(statusStore, (status) => status.resumeCount);
    const [hasPermission, setHasPermission] = useState(null);
    const [wasDenied, setWasDenied] = useState(false);

    useEffect(() => {
        notifier.hasPermission().then(setHasPermission);
    }, [notifier, resumeCount]);

    const requestPermission = async () => {
        const isGranted = await notifier.requestPermission();
        setHasPermission(isGranted);
        setWasDenied(!isGranted);
    };
    return { hasPermission, wasDenied, requestPermission };
};

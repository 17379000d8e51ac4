import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of the default action of Android's back button, while `isEnabled`. */
export const useBackButton = (onBack, isEnabled = true) => {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (Platform.OS !== 'android' || !isEnabled) {
            return undefined;
        }
        const listener = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => listener.remove();
    }, [isEnabled]);
};

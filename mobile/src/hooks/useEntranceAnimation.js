import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from 'react-native-paper';

const DURATION_MS = 180;

/** Returns a value that runs from 0 to 1 on mount. Paper's scale is 0 under reduced motion. */
export const useEntranceAnimation = () => {
    const { scale } = useTheme().animation;
    const [progress] = useState(() => new Animated.Value(0));

    useEffect(() => {
        const animation = Animated.timing(progress, {
            toValue: 1,
            duration: DURATION_MS * scale,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: true,
        });
        animation.start();
        return () => animation.stop();
    }, [progress, scale]);

    return progress;
};

import {
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useStore } from 'zustand';

import { SheetHost } from '../components';
import { useRuntime } from '../src/hooks/useRuntime';
import { openRoute } from '../src/utils/routes';
import ScreenStack from './ScreenStack';

const useNavigationTheme = () => {
    const { dark, colors } = useTheme();
    return useMemo(
        () => ({
            ...DefaultTheme,
            dark,
            colors: {
                primary: colors.primary,
                background: colors.background,
                card: colors.surface,
                text: colors.onSurface,
                border: colors.outlineVariant,
                notification: colors.error,
            },
        }),
        [colors, dark],
    );
};

/** A navigation tree of `screens`. It opens the route that a link or a notification requested. */
const NavigationRoot = ({ screens }) => {
    const { interfaceStore } = useRuntime();
    const navigation = useNavigationContainerRef();
    const requestedRoute = useStore(interfaceStore, (state) => state.requestedRoute);
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        if (isReady && requestedRoute) {
            interfaceStore.setState({ requestedRoute: null });
            openRoute(navigation, requestedRoute);
        }
    }, [interfaceStore, isReady, navigation, requestedRoute]);

    return (
        <NavigationContainer
            ref={navigation}
            theme={useNavigationTheme()}
            onReady={() => setIsReady(true)}
        >
            <SheetHost>
                <ScreenStack screens={screens} />
            </SheetHost>
        </NavigationContainer>
    );
};

export default NavigationRoot;

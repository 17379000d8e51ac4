import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import AppFrame from './components/layout/AppFrame';
import RootNavigator from './navigation/RootNavigator';
import RenderErrorScreen from './screens/RenderErrorScreen';
import { RuntimeContext } from './src/hooks/useRuntime';
import { createRuntime, startRuntime } from './src/runtime';

/** `services` holds everything that differs between entry points. See docs/architecture.md. */
const App = ({ services }) => {
    const [runtime, setRuntime] = useState(null);

    useEffect(() => {
        const startup = createRuntime(services).then((newRuntime) => {
            const stopRuntime = startRuntime(newRuntime);
            setRuntime(newRuntime);
            return stopRuntime;
        });
        return () => {
            startup.then((stopRuntime) => stopRuntime());
        };
    }, [services]);

    if (!runtime) {
        return null;
    }
    return (
        <RuntimeContext value={runtime}>
            <I18nextProvider i18n={runtime.i18n}>
                <GestureHandlerRootView style={styles.root}>
                    <SafeAreaProvider>
                        <AppFrame>
                            <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                                <RootNavigator />
                            </ErrorBoundary>
                        </AppFrame>
                    </SafeAreaProvider>
                </GestureHandlerRootView>
            </I18nextProvider>
        </RuntimeContext>
    );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;

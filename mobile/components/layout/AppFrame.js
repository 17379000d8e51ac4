import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { usePreferences } from '../../src/hooks/useRuntime';
import { THEMES } from '../../src/theme';
import ToastHost from '../feedback/ToastHost';

/** Applies the theme, and draws toasts above everything else. */
const AppFrame = ({ children }) => {
    const systemScheme = useColorScheme();
    const appearance = usePreferences((preferences) => preferences.appearance);
    const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
    const theme = isDark ? THEMES.dark : THEMES.light;

    return (
        <PaperProvider theme={theme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <View style={[styles.content, { backgroundColor: theme.colors.background }]}>
                {children}
            </View>
            <ToastHost />
        </PaperProvider>
    );
};

const styles = StyleSheet.create({ content: { flex: 1 } });

export default AppFrame;

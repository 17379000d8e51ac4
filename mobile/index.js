import { validateClientConfig } from '@madang/domain/config';
import { LIGHT_PALETTE } from '@madang/domain/palettes';
import { AppRegistry, StyleSheet, Text, View } from 'react-native';

import clientConfig from '../client.config.json';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/createNativeServices';
import { SPACING } from './src/theme';

/** A release build exits on an uncaught error, so a configuration error is displayed instead. */
const createRootElement = () => {
    try {
        return <App services={createNativeServices(validateClientConfig(clientConfig))} />;
    } catch (error) {
        return (
            <View style={styles.failure}>
                <Text style={styles.message}>{error.message}</Text>
            </View>
        );
    }
};

const styles = StyleSheet.create({
    failure: {
        flex: 1,
        justifyContent: 'center',
        padding: SPACING.xl,
        backgroundColor: LIGHT_PALETTE.hero,
    },
    message: { textAlign: 'center', color: LIGHT_PALETTE.onHero },
});

const rootElement = createRootElement();
const Root = () => rootElement;

AppRegistry.registerComponent(appName, () => Root);

import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { useRuntime } from '../../src/hooks/useRuntime';

/** Draws sheets above `children`, and hides those from screen readers while one is open. */
const SheetHost = ({ children }) => {
    const hasOpenSheet = useStore(
        useRuntime().interfaceStore,
        ({ sheetIds }) => sheetIds.length > 0,
    );
    return (
        <Portal.Host>
            <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
                {children}
            </View>
        </Portal.Host>
    );
};

const styles = StyleSheet.create({ content: { flex: 1 } });

export default SheetHost;
